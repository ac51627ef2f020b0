// A game in a list: cover, title, console and region, then tags and a value.
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { GameCover } from "./GameCover";
import { Row, XStack } from "./ui";

import { NARROW_WINDOW_WIDTH } from "@/tamagui.config";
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
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <Row
      title={game.title}
      subtitle={subtitle ?? joinDetails(game.console, game.region)}
      leading={<GameCover url={game.thumbnailUrl} width={isNarrow ? 44 : 56} />}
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
