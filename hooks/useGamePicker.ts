// The state of a GamePickerSheet: what the user typed, and the games that it can stand for.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useCachedCatalog } from "./collection/useCachedCatalog";
import { useDebouncedValue } from "./useDebouncedValue";

import { readData } from "@/api/client";
import { apiClient } from "@/stores/api";
import { useIsOnline } from "@/stores/connection";
import type { Game } from "@/sync/types";

const MAX_CACHED_RESULT_COUNT = 30;

/** What the picker offers until the user types. */
interface InitialSearch {
  text?: string;
  barcode?: string;
  suggestions?: Game[];
}

/** Asks the server, or offline the games cached on the device. */
function useMatchingGames(text: string, { barcode, suggestions }: InitialSearch, isOpen: boolean) {
  const isOnline = useIsOnline();
  const cachedCatalog = useCachedCatalog();

  async function findGames({ signal }: { signal: AbortSignal }): Promise<Game[]> {
    if (text) {
      if (!isOnline) return cachedCatalog.searchGames(text).slice(0, MAX_CACHED_RESULT_COUNT);
      const params = { query: { q: text } };
      return (await readData(apiClient.GET("/games", { params, signal }))).items;
    }
    if (!barcode) return suggestions ?? [];
    if (!isOnline) return cachedCatalog.findByBarcode(barcode);
    const params = { path: { code: barcode } };
    return (await readData(apiClient.GET("/games/barcode/{code}", { params, signal }))).items;
  }

  return useQuery<Game[]>({
    queryKey: ["matchingGames", text, barcode, suggestions?.map(({ id }) => id), isOnline],
    queryFn: findGames,
    enabled: isOpen,
    networkMode: "always",
    staleTime: 0,
    // Results stay while the next ones load. An empty list would claim that there is no result.
    placeholderData: (previousGames) => (text && previousGames?.length ? previousGames : undefined),
  });
}

/** Spread `sheetProps` on a GamePickerSheet, and call `openPicker` to show it. */
export function useGamePicker() {
  const [isOpen, setIsOpen] = useState(false);
  const [initialSearch, setInitialSearch] = useState<InitialSearch>({});
  const [text, setText] = useState("");
  const debouncedText = useDebouncedValue(text);
  const isEdited = text !== (initialSearch.text ?? "");
  const searchedText = (isEdited ? debouncedText : text).trim();
  const games = useMatchingGames(searchedText, initialSearch, isOpen);

  function openPicker(search: InitialSearch = {}) {
    setInitialSearch(search);
    setText(search.text ?? "");
    setIsOpen(true);
  }

  return {
    openPicker,
    sheetProps: {
      isOpen,
      onClose: () => setIsOpen(false),
      text,
      onChangeText: setText,
      searchedText,
      games,
      hasBarcode: Boolean(initialSearch.barcode),
      autoFocus:
        !initialSearch.text && !initialSearch.barcode && !initialSearch.suggestions?.length,
    },
  };
}
