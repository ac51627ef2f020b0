// Searches the catalog for the game that a row means.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameRow } from "@/components/GameRow";
import { QueryView, RowGroup, SearchField, Sheet, Text, YStack } from "@/components/ui";
import { ROW_PADDING } from "@/components/ui/Row";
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
      {({ pages: [page] }) =>
        page?.items.length ? (
          <YStack marginHorizontal={-ROW_PADDING}>
            <RowGroup>
              {page.items.map((game) => (
                <GameRow key={game.id} game={game} onPress={() => onChoose(game.id)} />
              ))}
            </RowGroup>
          </YStack>
        ) : (
          <Text color="$textSecondary" textAlign="center" padding={24}>
            {t("imports.review.noResults")}
          </Text>
        )
      }
    </QueryView>
  );
}
