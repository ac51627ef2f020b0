// Says why a listing cannot be published yet.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Notice, type IconName } from "@/components/ui";
import { useVerificationActions } from "@/hooks/accounts/useVerificationActions";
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

export function BlockerNotice({ blocker }: { blocker: Schemas["PublishBlocker"] }) {
  const { t } = useTranslation();
  const { email } = useProfile();
  const verificationActions = useVerificationActions();
  return (
    <Notice
      icon={ICONS[blocker]}
      title={t(`market.blockers.${blocker}.title`)}
      message={t(`market.blockers.${blocker}.message`, { email })}
      {...(blocker === "email_not_verified" && verificationActions)}
    />
  );
}
