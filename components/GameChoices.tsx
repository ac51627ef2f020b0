// The games that a sheet offers to pick from, or a message when there is none.
import { GameRow } from "./GameRow";
import { RowGroup, Text, YStack } from "./ui";
import { ROW_PADDING } from "./ui/Row";

import type { Schemas } from "@/api/types";

type Game = Schemas["GameResponse"];

interface GameChoicesProps {
  games: Game[];
  emptyMessage: string;
  onPick: (game: Game) => void;
}

export function GameChoices({ games, emptyMessage, onPick }: GameChoicesProps) {
  if (games.length === 0) {
    return (
      <Text color="$textSecondary" textAlign="center" padding={24}>
        {emptyMessage}
      </Text>
    );
  }
  return (
    <YStack marginHorizontal={-ROW_PADDING}>
      <RowGroup>
        {games.map((game) => (
          <GameRow key={game.id} game={game} onPress={() => onPick(game)} />
        ))}
      </RowGroup>
    </YStack>
  );
}
