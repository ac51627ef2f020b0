// A sheet in which the user finds a game without leaving the screen. `useGamePicker` feeds it.
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GameRow } from "./GameRow";
import { Button, QueryView, SearchField, Sheet, SheetRows, SkeletonRows, Text } from "./ui";
import type { QueryState } from "./ui/QueryView";
import { useActionAfterClose } from "./ui/useActionAfterClose";

import { useIsOnline } from "@/stores/connection";
import type { Game } from "@/sync/types";
import { joinDetails } from "@/utils/text";

interface GamePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  text: string;
  onChangeText: (text: string) => void;
  /** The text that `games` answers. It trails `text` while the user types. */
  searchedText: string;
  games: QueryState<Game[]>;
  hasBarcode: boolean;
  autoFocus: boolean;
  renderGame?: (game: Game, onPress: () => void) => ReactNode;
  onPick: (game: Game) => void;
  /** Offers to create the game when the catalog lacks it. */
  onCreate?: (title: string) => void;
}

function renderGameRow(game: Game, onPress: () => void) {
  const subtitle = joinDetails(game.console, game.region, game.releaseYear);
  return <GameRow game={game} subtitle={subtitle} trailing={null} onPress={onPress} />;
}

/** `onPick` and `onCreate` run once the sheet has closed, so that they can open a screen. */
export function GamePickerSheet(props: GamePickerSheetProps) {
  const { isOpen, onClose, searchedText, renderGame = renderGameRow, onPick, onCreate } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { closeWithAction, onClosed } = useActionAfterClose(onClose);
  const prompt = t(
    props.hasBarcode ? "common.gamePicker.unknownBarcode" : "common.gamePicker.prompt",
  );

  function renderGames(games: Game[]) {
    if (games.length === 0) {
      return (
        <Text color="$textSecondary" textAlign="center" padding={24}>
          {searchedText ? t("common.gamePicker.noResults") : prompt}
        </Text>
      );
    }
    return (
      <SheetRows>
        {games.map((game) => (
          <Fragment key={game.id}>
            {renderGame(game, () => closeWithAction(() => onPick(game)))}
          </Fragment>
        ))}
      </SheetRows>
    );
  }

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      title={props.title}
      header={
        <SearchField
          placeholder={t("common.gamePicker.placeholder")}
          value={props.text}
          onChangeText={props.onChangeText}
          autoFocus={props.autoFocus}
        />
      }
    >
      {!isOnline && <Text variant="secondary">{t("common.gamePicker.offline")}</Text>}
      <QueryView
        query={props.games}
        skeleton={
          <SheetRows>
            <SkeletonRows />
          </SheetRows>
        }
      >
        {renderGames}
      </QueryView>
      {onCreate && isOnline && searchedText !== "" && (
        <Button
          variant="secondary"
          icon="add"
          label={t("common.gamePicker.create")}
          onPress={() => closeWithAction(() => onCreate(searchedText))}
        />
      )}
    </Sheet>
  );
}
