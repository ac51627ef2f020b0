// Searches the catalog for the game that a row means.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameChoices } from "@/components/GameChoices";
import { QueryView, SearchField, Sheet } from "@/components/ui";
import { useGameSearch } from "@/hooks/catalog/useGameSearch";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

interface GameSearchSheetProps {
  isOpen: boolean;
  onClose: () => void;
  initialText: string;
  onChoose: (gameId: string) => void;
}

export function GameSearchSheet({ initialText, onChoose, ...sheetProps }: GameSearchSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const placeholder = t("imports.review.searchPlaceholder");

  function chooseGame(gameId: string) {
    sheetProps.onClose();
    onChoose(gameId);
  }

  return (
    <Sheet
      {...sheetProps}
      isTall
      title={t("imports.review.search")}
      header={<SearchField value={text} onChangeText={setText} placeholder={placeholder} />}
    >
      <SearchResults text={text} onChoose={chooseGame} />
    </Sheet>
  );
}

function SearchResults({ text, onChoose }: { text: string; onChoose: (gameId: string) => void }) {
  const { t } = useTranslation();
  const search = useGameSearch({ text: useDebouncedValue(text) });
  return (
    <QueryView query={search}>
      {({ pages: [page] }) => (
        <GameChoices
          games={page?.items ?? []}
          emptyMessage={t("imports.review.noResults")}
          onPick={(game) => onChoose(game.id)}
        />
      )}
    </QueryView>
  );
}
