// The identified game at the top of the result panel, and the cards of the other candidates.
import { useTranslation } from "react-i18next";

import { OwnershipTags } from "./OwnershipTags";

import { GameCover } from "@/components/GameCover";
import {
  Tag,
  Text,
  TextLink,
  Touchable,
  useAnnouncement,
  useIsTextLarge,
  XStack,
  YStack,
} from "@/components/ui";
import { useReleaseOwnership } from "@/hooks/scans/useReleaseOwnership";
import type { ScannedRelease } from "@/hooks/scans/useScan";
import { joinDetails } from "@/utils/text";

interface ReleaseSummaryProps {
  release: ScannedRelease;
  confidence?: string;
  gainedXp: number;
  onOpen: () => void;
  /** Given when the title has other releases. */
  onChange?: () => void;
}

export function ReleaseSummary({ release, confidence, gainedXp, ...props }: ReleaseSummaryProps) {
  const { t } = useTranslation();
  const { game } = release;
  const { ownedCount } = useReleaseOwnership(release);
  useAnnouncement(
    joinDetails(game.title, ownedCount > 0 ? t("market.owned", { count: ownedCount }) : null),
  );
  return (
    <XStack alignItems="center" gap={12}>
      <Touchable aria-label={t("catalog.game.cover", { title: game.title })} onPress={props.onOpen}>
        <GameCover url={game.thumbnailUrl} width={74} />
      </Touchable>
      <YStack flex={1}>
        <Touchable role="link" onPress={props.onOpen}>
          <Text variant="heading" lineHeight={24} numberOfLines={3}>
            {game.title}
          </Text>
        </Touchable>
        <XStack flexWrap="wrap" columnGap={8}>
          <Text variant="secondary">
            {joinDetails(game.console, game.region, props.onChange ? null : game.releaseYear)}
          </Text>
          {props.onChange && <TextLink label={t("scans.change")} onPress={props.onChange} />}
        </XStack>
        <XStack flexWrap="wrap" gap={4} marginTop={4}>
          {confidence && (
            <Tag tone="green" label={t("scans.result.confidence", { percent: confidence })} />
          )}
          <OwnershipTags release={release} />
          {gainedXp > 0 && <Tag tone="purple" label={t("scans.result.xp", { xp: gainedXp })} />}
        </XStack>
      </YStack>
    </XStack>
  );
}

interface CandidateCardProps {
  game: ScannedRelease["game"];
  detail: string | null;
  onPress: () => void;
}

export function CandidateCard({ game, detail, onPress }: CandidateCardProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      flexGrow={1}
      flexBasis={isTextLarge ? "100%" : "45%"}
      gap={8}
      padding={6}
      borderWidth={1}
      borderColor="$field"
      borderRadius="$control"
    >
      <GameCover url={game.thumbnailUrl} width={40} />
      <YStack flex={1}>
        <Text variant="secondary" bold color="$text" lineHeight={16} numberOfLines={2}>
          {game.title}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {joinDetails(game.consoleShortName, detail)}
        </Text>
      </YStack>
    </Touchable>
  );
}
