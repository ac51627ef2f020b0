// The games that a scan found: one with its prices when it is certain or picked, otherwise a choice.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CandidateCard, ReleaseSummary } from "./CandidateParts";
import { ReleaseRow } from "./ReleaseRow";
import { ResultBody } from "./ResultPanel";

import { PriceTiles } from "@/components/PriceTiles";
import {
  Button,
  Sheet,
  SheetRows,
  Tag,
  Text,
  useAnnouncement,
  XStack,
  YStack,
} from "@/components/ui";
import { useRememberGame } from "@/hooks/collection/useCachedCatalog";
import type { ScanCandidate, ScanMode, ScannedRelease, ScanResult } from "@/hooks/scans/useScan";
import { useFormat } from "@/locales/useFormat";

interface CandidatesProps {
  kind: ScanMode;
  result: ScanResult;
  isOffline: boolean;
  onSearch: () => void;
  onOfferPhoto: () => void;
  onDismiss: () => void;
}

interface ChoiceProps extends CandidatesProps {
  formatConfidence: (candidate: ScanCandidate) => string;
  onPick: (gameId: string) => void;
}

function listReleases(candidate: ScanCandidate): ScannedRelease[] {
  return [candidate, ...candidate.otherReleases];
}

function CandidateChoice({ kind, result, formatConfidence, onPick, ...props }: ChoiceProps) {
  const { t } = useTranslation();
  const isPhoto = kind === "photo";
  const title = t(isPhoto ? "scans.result.unsureTitle" : "scans.result.sharedTitle");
  useAnnouncement(title);
  const actions = (
    <>
      <Button
        variant={isPhoto ? "primary" : "secondary"}
        icon="search"
        label={t("scans.searchManually")}
        onPress={props.onSearch}
      />
      {isPhoto && (
        <Button variant="plain" label={t("scans.offer.open")} onPress={props.onOfferPhoto} />
      )}
    </>
  );
  return (
    <ResultBody actions={actions}>
      <YStack>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="secondary">
          {t(isPhoto ? "scans.result.unsureMessage" : "scans.result.sharedMessage")}
        </Text>
      </YStack>
      <SheetRows>
        {result.candidates.map((candidate) => (
          <ReleaseRow
            key={candidate.gameId}
            release={candidate}
            tag={isPhoto && <Tag label={formatConfidence(candidate)} />}
            onPress={() => onPick(candidate.gameId)}
          />
        ))}
      </SheetRows>
    </ResultBody>
  );
}

interface DetailProps extends ChoiceProps {
  candidate: ScanCandidate;
  release: ScannedRelease;
}

function CandidateDetail({ kind, result, candidate, release, onPick, ...props }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingRelease, setIsChoosingRelease] = useState(false);
  const { game } = release;
  useRememberGame(game);
  const isPhoto = kind === "photo";
  const isAsserted = result.isConfident && candidate === result.candidates[0];
  const otherCandidates = result.candidates.filter((other) => other !== candidate);

  function addCopy() {
    props.onDismiss();
    navigation.navigate("CopyForm", { gameId: game.id });
  }

  function pickRelease(gameId: string) {
    setIsChoosingRelease(false);
    onPick(gameId);
  }

  const actions = (
    <>
      <Button icon="add" label={t("catalog.game.add")} onPress={addCopy} />
      <Button variant="plain" label={t("scans.searchManually")} onPress={props.onSearch} />
    </>
  );
  return (
    <ResultBody actions={actions}>
      <ReleaseSummary
        release={release}
        confidence={isPhoto && isAsserted ? props.formatConfidence(candidate) : undefined}
        gainedXp={result.gainedXp}
        onOpen={() => navigation.navigate("GameDetail", { gameId: game.id })}
        onChange={candidate.otherReleases.length > 0 ? () => setIsChoosingRelease(true) : undefined}
      />
      <PriceTiles prices={game.prices} />
      {props.isOffline && <Text variant="secondary">{t("scans.result.cachedNotice")}</Text>}
      {otherCandidates.length > 0 && (
        <YStack gap={6}>
          <Text variant="secondary">{t("scans.result.otherCandidates")}</Text>
          <XStack flexWrap="wrap" gap={7}>
            {otherCandidates.map((other) => (
              <CandidateCard
                key={other.gameId}
                game={other.game}
                detail={isPhoto ? props.formatConfidence(other) : other.game.region}
                onPress={() => onPick(other.gameId)}
              />
            ))}
          </XStack>
        </YStack>
      )}
      <Sheet
        isOpen={isChoosingRelease}
        onClose={() => setIsChoosingRelease(false)}
        title={t("scans.result.chooseRelease")}
      >
        <SheetRows>
          {listReleases(candidate).map((option) => (
            <ReleaseRow
              key={option.game.id}
              release={option}
              isSelected={option === release}
              onPress={() => pickRelease(option.game.id)}
            />
          ))}
        </SheetRows>
      </Sheet>
    </ResultBody>
  );
}

export function Candidates(props: CandidatesProps) {
  const { candidates, isConfident } = props.result;
  const { formatPercent } = useFormat();
  const [pickedGameId, setPickedGameId] = useState<string>();
  const gameId = pickedGameId ?? (isConfident ? candidates[0]?.gameId : undefined);
  const selection = candidates
    .flatMap((candidate) => listReleases(candidate).map((release) => ({ candidate, release })))
    .find(({ release }) => release.game.id === gameId);

  // Recognition is never certain, so rounding must not show 0% or 100%.
  const formatConfidence = ({ confidence }: ScanCandidate) =>
    confidence < 0.01 ? `< ${formatPercent(0.01)}` : formatPercent(Math.min(confidence, 0.99));

  const choiceProps = { ...props, formatConfidence, onPick: setPickedGameId };
  return selection ? (
    <CandidateDetail {...choiceProps} {...selection} />
  ) : (
    <CandidateChoice {...choiceProps} />
  );
}
