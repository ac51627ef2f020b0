// The content of the result panel: waiting, failed, nothing found, or the candidates.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Candidates } from "./Candidates";
import { ResultMessage, ResultPending } from "./ResultMessage";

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
      <ResultMessage
        icon="alert-circle-outline"
        title={t("scans.result.failedTitle")}
        message={getErrorMessage(error)}
        action={{ icon: "search", ...searchButtonProps }}
        secondaryAction={{ label: t("common.retry"), onPress: onRetry }}
      />
    );
  }
  if (!result) {
    return (
      <ResultPending label={t(`scans.result.pending.${input.kind}`)} action={searchButtonProps} />
    );
  }
  if (input.kind === "photo") {
    return (
      <ResultMessage
        icon="help"
        title={t("scans.result.unrecognizedTitle")}
        message={t("scans.result.unrecognizedMessage")}
        action={{ icon: "search", ...searchButtonProps }}
        secondaryAction={{ label: t("scans.offer.open"), onPress: offerPhoto }}
      />
    );
  }

  const barcode = formatBarcode(input.barcode);
  const searchWithBarcode = { ...searchButtonProps, onPress: () => onSearch(input.barcode) };
  if (scanId) {
    return (
      <ResultMessage
        icon="barcode-outline"
        title={t("catalog.search.barcodeTitle", { barcode })}
        message={t("catalog.search.barcodeMessage")}
        action={{ icon: "search", ...searchWithBarcode }}
      />
    );
  }
  return (
    <ResultMessage
      icon="cloud-offline-outline"
      title={t("scans.result.uncachedTitle")}
      message={t("scans.result.uncachedMessage", { barcode })}
      action={{
        icon: "bookmark-outline",
        label: t("catalog.search.saveForLater"),
        onPress: () => saveBarcode(input.barcode),
      }}
      secondaryAction={searchWithBarcode}
    />
  );
}
