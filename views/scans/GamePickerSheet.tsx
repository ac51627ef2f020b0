// Lets the user name a game without leaving the screen: from suggestions, or by searching.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ReleaseRow, ReleaseRows } from "./ReleaseRow";

import { QueryView, SearchField, Sheet, Text } from "@/components/ui";
import { useGameSearch } from "@/hooks/catalog/useGameSearch";
import { useCachedCatalog } from "@/hooks/collection/useCachedCatalog";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useIsOnline } from "@/stores/connection";
import type { Game } from "@/sync/types";

const MAX_CACHED_RESULT_COUNT = 30;

interface GamePickerSheetProps {
  isOpen: boolean;
  suggestions?: Game[];
  onPick: (game: Game) => void;
  onClose: () => void;
}

interface GameListProps {
  games: Game[];
  emptyMessage: string;
  onPick: (game: Game) => void;
}

function GameList({ games, emptyMessage, onPick }: GameListProps) {
  if (games.length === 0) {
    return (
      <Text color="$textSecondary" textAlign="center" padding={24}>
        {emptyMessage}
      </Text>
    );
  }
  return (
    <ReleaseRows>
      {games.map((game) => (
        <ReleaseRow key={game.id} release={{ game }} onPress={() => onPick(game)} />
      ))}
    </ReleaseRows>
  );
}

function SearchResults({ text, onPick }: { text: string; onPick: (game: Game) => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const search = useGameSearch({ text });
  const { searchGames } = useCachedCatalog();
  const renderGames = (games: Game[]) => (
    <GameList games={games} emptyMessage={t("common.noResults")} onPick={onPick} />
  );
  if (!isOnline) return renderGames(searchGames(text).slice(0, MAX_CACHED_RESULT_COUNT));
  return <QueryView query={search}>{({ pages }) => renderGames(pages[0]?.items ?? [])}</QueryView>;
}

export function GamePickerSheet({
  isOpen,
  suggestions = [],
  onPick,
  onClose,
}: GamePickerSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const searchedText = useDebouncedValue(text.trim());

  function pickGame(game: Game) {
    onPick(game);
    onClose();
  }

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setText("")}
      title={t("scans.picker.title")}
      header={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("scans.picker.placeholder")}
          autoFocus={suggestions.length === 0}
        />
      }
    >
      {searchedText ? (
        <SearchResults text={searchedText} onPick={pickGame} />
      ) : (
        <GameList games={suggestions} emptyMessage={t("scans.picker.prompt")} onPick={pickGame} />
      )}
    </Sheet>
  );
}
