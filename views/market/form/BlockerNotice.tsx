// Says why a listing cannot be published yet.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Notice, type IconName } from "@/components/ui";
import { useVerificationActions } from "@/hooks/accounts/useVerificationActions";
import { useFormat } from "@/locales/useFormat";
import { useProfile } from "@/stores/profile";

const ICONS: Record<Schemas["PublishBlocker"], IconName> = {
  marketplace_closed: "storefront-outline",
  account_suspended: "ban-outline",
  payout_setup_required: "wallet-outline",
  payout_setup_pending: "time-outline",
  email_not_verified: "mail-outline",
  game_not_approved: "time-outline",
  listing_hidden: "eye-off-outline",
};

interface BlockerNoticeProps {
  blocker: Schemas["PublishBlocker"];
  hiddenListing: Schemas["HiddenListingResponse"] | null;
}

function HiddenListingNotice({ id: listingId, blocksUntil }: Schemas["HiddenListingResponse"]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  return (
    <Notice
      icon={ICONS.listing_hidden}
      title={t("market.blockers.listing_hidden.title")}
      message={
        blocksUntil
          ? t("market.blockers.listing_hidden.datedMessage", { date: formatDay(blocksUntil) })
          : t("market.blockers.listing_hidden.message")
      }
      action={{
        label: t("market.form.seeListing"),
        onPress: () => navigation.navigate("ListingDetail", { listingId }),
      }}
    />
  );
}

export function BlockerNotice({ blocker, hiddenListing }: BlockerNoticeProps) {
  const { t } = useTranslation();
  const { email } = useProfile();
  const verificationActions = useVerificationActions();
  if (blocker === "listing_hidden" && hiddenListing)
    return <HiddenListingNotice {...hiddenListing} />;
  return (
    <Notice
      icon={ICONS[blocker]}
      title={t(`market.blockers.${blocker}.title`)}
      message={t(`market.blockers.${blocker}.message`, { email })}
      {...(blocker === "email_not_verified" && verificationActions)}
    />
  );
}
