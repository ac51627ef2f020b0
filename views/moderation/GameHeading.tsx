// The game that a contribution is about: its cover, title and release.
import type { ReactNode } from "react";

import type { Schemas } from "@/api/types";
import { GameCover } from "@/components/GameCover";
import { Card, Text } from "@/components/ui";
import { joinDetails } from "@/utils/text";

interface GameHeadingProps {
  game: Schemas["GameResponse"];
  children?: ReactNode;
}

export function GameHeading({ game, children }: GameHeadingProps) {
  return (
    <Card alignItems="center" gap={2}>
      <GameCover url={game.coverUrl} width={200} height={150} />
      <Text variant="heading" textAlign="center" marginTop={10}>
        {game.title}
      </Text>
      <Text variant="secondary" textAlign="center">
        {joinDetails(game.console, game.region, game.releaseYear)}
      </Text>
      {children}
    </Card>
  );
}
