// Searches the public catalog, for a moderator to pick one game.
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { GameRow } from "@/components/GameRow";
import { Card, QueryView, RowGroup, SearchField, SkeletonRows, Text } from "@/components/ui";
import { useGameSearch } from "@/hooks/catalog/useGameSearch";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

const MAX_RESULT_COUNT = 8;

interface GameFinderProps {
  initialText?: string;
  consoleId?: string;
  /** Replaces each row's chevron. */
  trailing?: ReactNode;
  onSelect: (game: Schemas["GameResponse"]) => void;
}

export function GameFinder({ initialText = "", consoleId, trailing, onSelect }: GameFinderProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const search = useGameSearch({ text: useDebouncedValue(text), consoleId });
  return (
    <>
      <SearchField value={text} onChangeText={setText} placeholder={t("moderation.findGame")} />
      <QueryView query={search} skeleton={<SkeletonRows count={2} />}>
        {({ pages: [firstPage] }) => {
          const games = (firstPage?.items ?? []).filter(({ status }) => status === "approved");
          if (games.length === 0) {
            return (
              <Card>
                <Text color="$textSecondary">{t("moderation.noGameFound")}</Text>
              </Card>
            );
          }
          return (
            <RowGroup>
              {games.slice(0, MAX_RESULT_COUNT).map((game) => (
                <GameRow
                  key={game.id}
                  game={game}
                  trailing={trailing}
                  onPress={() => onSelect(game)}
                />
              ))}
            </RowGroup>
          );
        }}
      </QueryView>
    </>
  );
}
