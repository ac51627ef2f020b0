// A copy's condition as a tag. An incomplete copy names the part that matters most instead.
import { useTranslation } from "react-i18next";

import { Tag } from "./ui";

import type { Condition } from "@/constants/conditions";

const TONES = { loose: "neutral", cib: "green", new: "purple" } as const;

interface ConditionTagProps {
  condition: Condition;
  hasBox?: boolean;
  hasManual?: boolean;
  hasMedia?: boolean;
}

function findMissingPart({ condition, hasBox, hasManual, hasMedia }: ConditionTagProps) {
  if (hasMedia === false) return "media";
  if (condition !== "cib") return null;
  if (hasBox === false) return "box";
  return hasManual === false ? "manual" : null;
}

export function ConditionTag(props: ConditionTagProps) {
  const { t } = useTranslation();
  const missingPart = findMissingPart(props);
  if (missingPart) return <Tag label={t(`common.missingParts.${missingPart}`)} />;
  return <Tag label={t(`common.conditions.${props.condition}`)} tone={TONES[props.condition]} />;
}
