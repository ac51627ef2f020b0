// Creates a game that the catalog lacks, after showing the games that may already be it.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CatalogGameRow } from "./CatalogGameRow";
import { gameFormSchema, MAX_TITLE_LENGTH } from "./gameForm";

import {
  Button,
  Card,
  Notice,
  RowGroup,
  Screen,
  SectionHeader,
  SegmentedField,
  SelectField,
  TextField,
} from "@/components/ui";
import { REGIONS } from "@/constants/regions";
import type { ScreenProps } from "@/constants/routes";
import { useConsoleOptions } from "@/hooks/catalog/useConsoles";
import { useCreateGame } from "@/hooks/catalog/useGame";
import { useGameSearch, type GameSearch } from "@/hooks/catalog/useGameSearch";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useIsOnline } from "@/stores/connection";
import { showErrorToast, showToast } from "@/stores/toast";
import type { Game } from "@/sync/types";
import { formatBarcode } from "@/utils/barcodes";

const REGION_OPTIONS = REGIONS.map((region) => ({ value: region, label: region }));
const MAX_SIMILAR_GAME_COUNT = 3;

export function GameCreateScreen({ route, navigation }: ScreenProps<"GameCreate">) {
  const { t } = useTranslation();
  const { title = "", consoleId = "", barcode } = route.params ?? {};
  const consoleOptions = useConsoleOptions();
  const createGame = useCreateGame();
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: {
      title,
      consoleId,
      region: "PAL" as const,
      releaseYear: "",
      barcode: formatBarcode(barcode ?? ""),
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [typedTitle, selectedConsoleId] = useWatch({ control, name: ["title", "consoleId"] });
  const searchText = useDebouncedValue(typedTitle.trim());

  function openCreatedGame(game: Game) {
    showToast(
      t(game.status === "approved" ? "catalog.create.alreadyExists" : "catalog.create.created"),
    );
    allowLeaving();
    navigation.replace("GameDetail", { gameId: game.id });
  }

  const submitForm = handleSubmit((body) =>
    createGame.mutate({ body }, { onSuccess: openCreatedGame, onError: showErrorToast }),
  );

  return (
    <Screen
      title={t("catalog.create.title")}
      footer={
        <Button
          label={t("catalog.create.submit")}
          disabled={!isOnline}
          isLoading={createGame.isPending}
          onPress={submitForm}
        />
      }
    >
      {isOnline ? (
        <Notice tone="blue" icon="lock-closed-outline" message={t("catalog.create.intro")} />
      ) : (
        <Notice icon="cloud-offline-outline" message={t("catalog.create.offline")} />
      )}
      <Card gap={14}>
        <TextField
          control={control}
          name="title"
          label={t("catalog.fields.title")}
          hint={t("catalog.create.titleHint")}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_TITLE_LENGTH}
        />
        <SelectField
          control={control}
          name="consoleId"
          label={t("catalog.fields.console")}
          options={consoleOptions}
        />
        <SegmentedField
          control={control}
          name="region"
          label={t("catalog.fields.region")}
          options={REGION_OPTIONS}
        />
        <TextField
          control={control}
          name="releaseYear"
          label={t("catalog.fields.releaseYear")}
          isOptional
          inputMode="numeric"
          maxLength={4}
        />
        <TextField
          control={control}
          name="barcode"
          label={t("catalog.fields.barcode")}
          isOptional
          inputMode="numeric"
        />
      </Card>
      {searchText !== "" && (
        <SimilarGames
          search={{ text: searchText, consoleId: selectedConsoleId }}
          onSelect={(game) => navigation.push("GameDetail", { gameId: game.id, barcode })}
        />
      )}
    </Screen>
  );
}

function SimilarGames({
  search,
  onSelect,
}: {
  search: GameSearch;
  onSelect: (game: Game) => void;
}) {
  const { t } = useTranslation();
  const games = useGameSearch(search).data?.pages[0]?.items.slice(0, MAX_SIMILAR_GAME_COUNT) ?? [];
  if (games.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("catalog.create.similarGames")} />
      <RowGroup>
        {games.map((game) => (
          <CatalogGameRow key={game.id} game={game} onPress={() => onSelect(game)} />
        ))}
      </RowGroup>
    </>
  );
}
