// The Profil tab: the user's card, links to orders and collection tools, and the settings.
import { useTranslation } from "react-i18next";

import { SuspensionNotice, VerificationNotice } from "./AccountNotices";
import { MarketRows } from "./MarketRows";
import { ProfileCard } from "./ProfileCard";
import { SettingsRows } from "./SettingsRows";

import { CountRow } from "@/components/CountRow";
import { Row, RowGroup, Screen, SectionHeader, Text } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { signOut } from "@/hooks/accounts/useAuthentication";
import { useValuation } from "@/hooks/collection/useValuation";
import { countWaitingItems, useQueueCounts } from "@/hooks/moderation/useQueues";
import { requestConfirmation } from "@/stores/confirmation";
import { useProfile } from "@/stores/profile";
import { invalidateRoutes } from "@/stores/queryClient";

export function AccountScreen({ navigation }: ScreenProps<"ProfileTab">) {
  const { t } = useTranslation();
  const profile = useProfile();
  const summary = useValuation()?.summary;

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t("accounts.signOut.title"),
      message: t("accounts.signOut.message"),
      confirmLabel: t("accounts.signOut.label"),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen
      title={t("common.tabs.ProfileTab")}
      hasLargeTitle
      onRefresh={() => invalidateRoutes("/me", "/copies", "/moderation/counts")}
    >
      {profile.suspendedAt && <SuspensionNotice suspendedAt={profile.suspendedAt} />}
      <ProfileCard
        profile={profile}
        summary={summary}
        onOpenPublicProfile={() => navigation.navigate("SellerProfile", { userId: profile.id })}
      />
      {!profile.emailVerified && !profile.suspendedAt && <VerificationNotice />}
      {profile.role === "moderator" && !profile.suspendedAt && (
        <ModerationRow onPress={() => navigation.navigate("ModerationQueue")} />
      )}

      <SectionHeader title={t("accounts.profile.marketSection")} />
      <MarketRows />

      <SectionHeader title={t("accounts.profile.collectionSection")} />
      <RowGroup>
        <Row
          icon="cloud-download-outline"
          title={t("accounts.profile.offlineCatalog")}
          onPress={() => navigation.navigate("OfflineCatalog")}
        />
        <Row
          icon="document-attach-outline"
          title={t("accounts.profile.importCollection")}
          onPress={() => navigation.navigate("CollectionImport")}
        />
        <Row
          icon="share-outline"
          title={t("accounts.profile.exportCollection")}
          onPress={() => navigation.navigate("CollectionExport")}
        />
      </RowGroup>

      <SectionHeader title={t("accounts.settings.title")} />
      <SettingsRows />
      <RowGroup>
        <Row
          icon="log-out-outline"
          title={t("accounts.signOut.label")}
          isDestructive
          onPress={confirmSignOut}
        />
      </RowGroup>
      <Text variant="secondary" textAlign="center">
        {profile.email}
      </Text>
    </Screen>
  );
}

function ModerationRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const counts = useQueueCounts().data;
  return (
    <RowGroup>
      <CountRow
        icon="shield-checkmark-outline"
        title={t("moderation.title")}
        count={counts ? countWaitingItems(counts) : 0}
        onPress={onPress}
      />
    </RowGroup>
  );
}
