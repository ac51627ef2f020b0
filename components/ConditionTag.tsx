// A copy's condition as a tag. An incomplete copy names the part that matters most instead.
import { useTranslation } from "react-i18next";

import { Tag } from "./ui";

import type { Condition } from "@/constants/conditions";
import { findMissingPart } from "@/utils/missingPart";

const TONES = { loose: "neutral", cib: "green", new: "purple" } as const;

interface ConditionTagProps {
  condition: Condition;
  hasBox?: boolean;
  hasManual?: boolean;
  hasMedia?: boolean;
}

export function ConditionTag(props: ConditionTagProps) {
  const { t } = useTranslation();
  const missingPart = findMissingPart(props);
  if (missingPart) return <Tag label={t(`common.missingParts.${missingPart}`)} />;
  return <Tag label={t(`common.conditions.${props.condition}`)} tone={TONES[props.condition]} />;
}
