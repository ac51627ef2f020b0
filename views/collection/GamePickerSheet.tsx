// A sheet that finds a game: among the matches of a barcode, or else by its title.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameChoices } from "@/components/GameChoices";
import { Button, QueryView, SearchField, Sheet, Text } from "@/components/ui";
import { useActionAfterClose } from "@/components/ui/useActionAfterClose";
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
  const { closeWithAction, onClosed } = useActionAfterClose(onClose);
  const searchText = useDebouncedValue(text.trim());

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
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
        onPick={(game) => closeWithAction(() => onPick(game))}
      />
      {onCreate && isOnline && searchText !== "" && (
        <Button
          variant="secondary"
          icon="add"
          label={t("collection.picker.create")}
          onPress={() => closeWithAction(() => onCreate(searchText))}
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
      {(games) => (
        <GameChoices
          games={games}
          emptyMessage={text ? t("common.noResults") : prompt}
          onPick={onPick}
        />
      )}
    </QueryView>
  );
}
