// A game in a list: cover, title, console and region, then tags and a value.
import type { ReactNode } from "react";

import { GameCover } from "./GameCover";
import { Row, XStack } from "./ui";

import { joinDetails } from "@/utils/text";

interface GameRowProps {
  game: { title: string; console?: string; region?: string | null; thumbnailUrl: string | null };
  /** Replaces "console · region". */
  subtitle?: string;
  tags?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function GameRow({ game, subtitle, tags, ...rowProps }: GameRowProps) {
  return (
    <Row
      title={game.title}
      subtitle={subtitle ?? joinDetails(game.console, game.region)}
      leading={<GameCover url={game.thumbnailUrl} width={56} />}
      {...rowProps}
    >
      {tags ? (
        <XStack flexWrap="wrap" gap={4} marginTop={2}>
          {tags}
        </XStack>
      ) : null}
    </Row>
  );
}
