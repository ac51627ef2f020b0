// The sets that a game belongs to. It shows nothing for a game in no set.
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../ui";
import { SetCard } from "./SetCard";

import type { Schemas } from "@/api/types";

interface GameSetsSectionProps {
  sets: Schemas["SetResponse"][] | undefined;
  onOpenSet: (setId: string) => void;
}

export function GameSetsSection({ sets, onOpenSet }: GameSetsSectionProps) {
  const { t } = useTranslation();
  if (!sets?.length) return null;
  return (
    <>
      <SectionHeader title={t("progress.sets.gameSection")} />
      {sets.map((gameSet) => (
        <SetCard key={gameSet.id} gameSet={gameSet} onPress={() => onOpenSet(gameSet.id)} />
      ))}
    </>
  );
}
