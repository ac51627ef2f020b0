// A sheet that finds a game: among the matches of a barcode, or else by its title.
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { GameRow } from "@/components/GameRow";
import { Button, QueryView, RowGroup, SearchField, Sheet, Text, YStack } from "@/components/ui";
import { ROW_PADDING } from "@/components/ui/Row";
import { useGameCandidates } from "@/hooks/collection/useGameCandidates";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useIsOnline } from "@/stores/connection";
import type { Game } from "@/sync/types";

interface GamePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  initialText?: string;
  barcode?: string;
  onPick: (game: Game) => void;
  /** Offers to create the game when the catalog lacks it. */
  onCreate?: (title: string) => void;
}

/** `onPick` and `onCreate` run once the sheet has closed, so that they can open a screen. */
export function GamePickerSheet(props: GamePickerSheetProps) {
  const { isOpen, onClose, title, initialText = "", barcode, onPick, onCreate } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialText);
  const chosenAction = useRef<(() => void) | null>(null);
  const searchText = useDebouncedValue(text.trim());

  function closeWith(action: () => void) {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction() {
    chosenAction.current?.();
    chosenAction.current = null;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runChosenAction}
      title={title}
      isTall
      header={
        <SearchField
          placeholder={t("collection.picker.placeholder")}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {!isOnline && <Text variant="secondary">{t("collection.picker.offline")}</Text>}
      <Candidates
        text={searchText}
        barcode={barcode}
        onPick={(game) => closeWith(() => onPick(game))}
      />
      {onCreate && isOnline && searchText !== "" && (
        <Button
          variant="secondary"
          icon="add"
          label={t("collection.picker.create")}
          onPress={() => closeWith(() => onCreate(searchText))}
        />
      )}
    </Sheet>
  );
}

type CandidatesProps = { text: string } & Pick<GamePickerSheetProps, "barcode" | "onPick">;

function Candidates({ text, barcode, onPick }: CandidatesProps) {
  const { t } = useTranslation();
  const candidates = useGameCandidates(text, barcode);
  const prompt = t(barcode ? "collection.picker.unknownBarcode" : "collection.picker.prompt");
  return (
    <QueryView query={candidates}>
      {(games) =>
        games.length === 0 ? (
          <Text color="$textSecondary" textAlign="center" padding={24}>
            {text ? t("common.noResults") : prompt}
          </Text>
        ) : (
          <YStack marginHorizontal={-ROW_PADDING}>
            <RowGroup>
              {games.map((game) => (
                <GameRow key={game.id} game={game} onPress={() => onPick(game)} />
              ))}
            </RowGroup>
          </YStack>
        )
      }
    </QueryView>
  );
}
