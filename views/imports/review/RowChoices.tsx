// One row of the file, the games that it may mean, and the other ways to settle it.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RowTags } from "../RowTags";
import { useRowLocation } from "../useRowLocation";

import { GamePickerSheet } from "@/components/GamePickerSheet";
import { GameRow } from "@/components/GameRow";
import {
  Card,
  Icon,
  OptionSheet,
  Row,
  RowGroup,
  SectionHeader,
  Text,
  XStack,
} from "@/components/ui";
import { useConsoleOptions } from "@/hooks/catalog/useConsoles";
import type { ImportRow, RowDecision } from "@/hooks/imports/useImports";
import { useGamePicker } from "@/hooks/useGamePicker";
import { joinDetails } from "@/utils/text";

interface RowChoicesProps {
  row: ImportRow;
  chosenGameId: string | null | undefined;
  onDecide: (decision: RowDecision) => void;
}

export function RowChoices({ row, chosenGameId, onDecide }: RowChoicesProps) {
  const { t } = useTranslation();
  const getLocation = useRowLocation();
  const consoleOptions = useConsoleOptions();
  const { openPicker, sheetProps } = useGamePicker();
  const [isChoosingConsole, setIsChoosingConsole] = useState(false);
  const otherCandidates = row.candidates.filter(({ id }) => id !== row.game?.id);
  const games = row.game ? [row.game, ...otherCandidates] : otherCandidates;
  const chooseGame = (gameId: string) => onDecide({ decision: "game", gameId });

  return (
    <>
      <Card backgroundColor="$cream" gap={2}>
        <Text variant="secondary" color="$text">
          {joinDetails(t("imports.review.inFile"), getLocation(row))}
        </Text>
        <Text variant="subtitle">{row.title}</Text>
        <Text>{joinDetails(row.consoleName || t("imports.review.noConsole"), row.region)}</Text>
        <XStack flexWrap="wrap" gap={4} marginTop={8}>
          <RowTags row={row} />
        </XStack>
      </Card>
      <SectionHeader
        title={t(games.length > 0 ? "imports.review.question" : "imports.review.notFound")}
      />
      {games.length > 0 && (
        <RowGroup>
          {games.map((game) => (
            <GameRow
              key={game.id}
              game={game}
              subtitle={joinDetails(game.console, game.region, game.releaseYear)}
              trailing={
                game.id === chosenGameId ? (
                  <Icon name="checkmark-circle" size={24} color="gain" />
                ) : (
                  <Icon name="ellipse-outline" size={24} color="textSecondary" />
                )
              }
              onPress={() => chooseGame(game.id)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <Row
          icon="search-outline"
          title={t("imports.review.search")}
          onPress={() => openPicker({ text: row.gameTitle })}
        />
        <Row
          icon="lock-closed-outline"
          title={t("imports.review.keepPrivate")}
          subtitle={t("imports.review.keepPrivateHint")}
          onPress={() =>
            row.consoleId ? onDecide({ decision: "private" }) : setIsChoosingConsole(true)
          }
        />
      </RowGroup>
      <GamePickerSheet
        {...sheetProps}
        title={t("imports.review.search")}
        onPick={(game) => chooseGame(game.id)}
      />
      <OptionSheet
        isOpen={isChoosingConsole}
        onClose={() => setIsChoosingConsole(false)}
        title={t("imports.review.chooseConsole")}
        options={consoleOptions}
        value={null}
        onChange={(consoleId) => onDecide({ decision: "private", consoleId })}
      />
    </>
  );
}
