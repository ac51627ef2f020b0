// Says why a listing is not for sale. Renders nothing for an active one.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Notice } from "@/components/ui";

interface StatusNoticeProps {
  listing: Schemas["ListingDetailResponse"];
  isOwn: boolean;
}

export function StatusNotice({ listing: { status, orderId }, isOwn }: StatusNoticeProps) {
  const { t } = useTranslation();
  if (status === "active") return null;
  const isBuyer = !isOwn && orderId !== null;
  if (isBuyer && (status === "reserved" || status === "sold"))
    return <Notice tone="green" message={t(`market.listing.buyerNotices.${status}`)} />;
  return (
    <Notice
      tone={status === "hidden" ? "red" : "blue"}
      message={t(`market.listing.statusNotices.${status}`)}
    />
  );
}
