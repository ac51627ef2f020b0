// The content of the result panel: waiting, failed, nothing found, or the candidates.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Candidates } from "./Candidates";

import {
  Button,
  IconCircle,
  Skeleton,
  Spinner,
  Text,
  XStack,
  YStack,
  type IconName,
} from "@/components/ui";
import { useSaveLookup } from "@/hooks/collection/useSavedLookups";
import { useCachedBarcodeLookup, type ScanInput, type ScanResult } from "@/hooks/scans/useScan";
import { getErrorMessage } from "@/locales/errorMessages";
import { showToast } from "@/stores/toast";
import { formatBarcode } from "@/utils/barcodes";

interface ScanOutcomeProps {
  input: ScanInput;
  /** Undefined while the scan is in progress, and after an error. */
  result: ScanResult | undefined;
  error: Error | null;
  onRetry: () => void;
  onSearch: (barcode?: string) => void;
  onDismiss: () => void;
}

function Explanation({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  return (
    <YStack alignItems="center" gap={6} paddingHorizontal={8} paddingBottom={6}>
      <IconCircle icon={icon} size={52} />
      <Text variant="heading" role="heading" textAlign="center">
        {title}
      </Text>
      <Text color="$textSecondary" textAlign="center">
        {message}
      </Text>
    </YStack>
  );
}

function PendingScan({ label }: { label: string }) {
  return (
    <>
      <XStack alignItems="center" gap={12} minHeight={64}>
        <Spinner />
        <Text variant="heading" flex={1}>
          {label}
        </Text>
      </XStack>
      <Skeleton height={60} borderRadius="$control" />
    </>
  );
}

export function ScanOutcome({
  input,
  result,
  error,
  onRetry,
  onSearch,
  onDismiss,
}: ScanOutcomeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveLookup = useSaveLookup();
  const lookUpCachedBarcode = useCachedBarcodeLookup();
  // On a weak signal, a game that the device knows shows without waiting for the server.
  const shownResult =
    result ?? (input.kind === "barcode" ? lookUpCachedBarcode(input.barcode) : undefined);
  const scanId = result?.id;

  function offerPhoto() {
    if (input.kind !== "photo" || !scanId) return;
    onDismiss();
    navigation.navigate("BoxPhotoOffer", { scanId, photoUri: input.photo.uri });
  }

  function saveBarcode(barcode: string) {
    saveLookup({ barcode });
    showToast(t("catalog.search.savedForLater"));
    onDismiss();
  }

  const searchButtonProps = { label: t("scans.searchManually"), onPress: () => onSearch() };

  if (shownResult?.candidates.length) {
    return (
      <Candidates
        kind={input.kind}
        result={shownResult}
        isOffline={result?.id === null}
        onSearch={searchButtonProps.onPress}
        onOfferPhoto={offerPhoto}
        onDismiss={onDismiss}
      />
    );
  }
  if (error) {
    return (
      <>
        <Explanation
          icon="alert-circle-outline"
          title={t("scans.result.failedTitle")}
          message={getErrorMessage(error)}
        />
        <YStack gap={4}>
          <Button icon="search" {...searchButtonProps} />
          <Button variant="plain" label={t("common.retry")} onPress={onRetry} />
        </YStack>
      </>
    );
  }
  if (!result) {
    return (
      <>
        <PendingScan label={t(`scans.result.pending.${input.kind}`)} />
        <Button variant="plain" {...searchButtonProps} />
      </>
    );
  }
  if (input.kind === "barcode") {
    return (
      <>
        <Explanation
          icon="cloud-offline-outline"
          title={t("scans.result.uncachedTitle")}
          message={t("scans.result.uncachedMessage", { barcode: formatBarcode(input.barcode) })}
        />
        <YStack gap={4}>
          <Button
            icon="bookmark-outline"
            label={t("catalog.search.saveForLater")}
            onPress={() => saveBarcode(input.barcode)}
          />
          <Button variant="plain" {...searchButtonProps} onPress={() => onSearch(input.barcode)} />
        </YStack>
      </>
    );
  }
  return (
    <>
      <Explanation
        icon="help"
        title={t("scans.result.unrecognizedTitle")}
        message={t("scans.result.unrecognizedMessage")}
      />
      <YStack gap={4}>
        <Button icon="search" {...searchButtonProps} />
        <Button variant="plain" label={t("scans.offer.open")} onPress={offerPhoto} />
      </YStack>
    </>
  );
}
