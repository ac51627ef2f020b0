// Offers to attach the barcode that the user scanned to the game on screen.
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useAttachBarcode, useDetachBarcode } from "@/hooks/catalog/useGame";
import { showErrorToast } from "@/stores/toast";
import { formatBarcode } from "@/utils/barcodes";

export function BarcodeNotice({ gameId, barcode }: { gameId: string; barcode: string }) {
  const { t } = useTranslation();
  const attach = useAttachBarcode();
  const detach = useDetachBarcode();
  const title = t("catalog.search.barcodeTitle", { barcode: formatBarcode(barcode) });
  const path = { game_id: gameId, code: barcode };

  if (!attach.data) {
    const attachBarcode = () =>
      attach.mutate({ params: { path }, body: { barcode } }, { onError: showErrorToast });
    return (
      <Notice
        icon="barcode-outline"
        title={title}
        message={t("catalog.barcode.question")}
        action={{ label: t("catalog.barcode.attach"), onPress: attachBarcode }}
      />
    );
  }

  const { isConfirmed } = attach.data;
  const detachBarcode = () =>
    detach.mutate({ params: { path } }, { onSuccess: attach.reset, onError: showErrorToast });
  return (
    <Notice
      tone="green"
      icon="checkmark-circle-outline"
      title={title}
      message={t(isConfirmed ? "catalog.barcode.confirmed" : "catalog.barcode.attached")}
      action={
        isConfirmed ? undefined : { label: t("catalog.barcode.detach"), onPress: detachBarcode }
      }
    />
  );
}
