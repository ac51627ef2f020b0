// The account itself: address, password, blocked users, personal data and deletion.
import { useTranslation } from "react-i18next";

import { VerificationNotice } from "./AccountNotices";

import { Row, RowGroup, Screen, SectionHeader, Spinner, Text } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useExportPersonalData } from "@/hooks/accounts/useAccountSettings";
import { useProfile } from "@/stores/profile";
import { showErrorToast } from "@/stores/toast";

export function AccountSecurityScreen({ navigation }: ScreenProps<"AccountSecurity">) {
  const { t } = useTranslation();
  const { email, emailVerified, hasPassword } = useProfile();
  const exportData = useExportPersonalData();

  function startExport() {
    if (!exportData.isPending) exportData.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <Screen title={t("accounts.security.title")}>
      {!emailVerified && <VerificationNotice />}
      <SectionHeader title={t("accounts.security.signInSection")} />
      <RowGroup>
        <Row
          icon="at-outline"
          title={t(emailVerified ? "accounts.verification.verified" : "accounts.fields.email")}
          onPress={() => navigation.navigate("EmailForm")}
        >
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </Row>
        <Row
          icon="key-outline"
          title={t(hasPassword ? "accounts.password.change" : "accounts.password.create")}
          onPress={() => navigation.navigate("PasswordForm")}
        />
      </RowGroup>

      <SectionHeader title={t("accounts.security.privacySection")} />
      <RowGroup>
        <Row
          icon="hand-left-outline"
          title={t("accounts.blocks.title")}
          onPress={() => navigation.navigate("BlockedUsers")}
        />
        <Row
          icon="download-outline"
          title={t("accounts.security.export")}
          subtitle={t("accounts.security.exportHint")}
          trailing={exportData.isPending ? <Spinner /> : undefined}
          onPress={startExport}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="trash-outline"
          title={t("accounts.deletion.title")}
          isDestructive
          onPress={() => navigation.navigate("AccountDeletion")}
        />
      </RowGroup>
    </Screen>
  );
}
