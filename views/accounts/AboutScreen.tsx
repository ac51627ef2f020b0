// The app's version, the operator's terms, privacy policy and contact, and the catalog's credits.
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { BrandCard } from "./BrandCard";

import type { Schemas } from "@/api/types";
import {
  Icon,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonRows,
  Text,
} from "@/components/ui";
import { useDevice } from "@/device/context";
import { useAbout } from "@/hooks/accounts/useAccountSettings";
import { useOpenMail } from "@/hooks/accounts/useOpenMail";
import { showErrorToast } from "@/stores/toast";

export function AboutScreen() {
  const { t } = useTranslation();
  const about = useAbout();
  return (
    <Screen title={t("accounts.about.title")}>
      <BrandCard
        title="Vitrine"
        caption={t("accounts.about.version", { version: Constants.expoConfig?.version ?? "" })}
      />
      <QueryView query={about} skeleton={<SkeletonRows count={3} />}>
        {(data) => <AboutLinks about={data} />}
      </QueryView>
    </Screen>
  );
}

function AboutLinks({ about }: { about: Schemas["AboutResponse"] }) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const openMail = useOpenMail();
  const { termsUrl, privacyUrl, contactEmail, catalogCredits } = about;
  const getLinkProps = (url: string) => ({
    trailing: <Icon name="open-outline" size={16} color="textSecondary" />,
    onPress: () => browser.openUrl(url).catch(showErrorToast),
  });
  return (
    <>
      <RowGroup>
        {termsUrl && (
          <Row
            icon="reader-outline"
            title={t("accounts.about.terms")}
            {...getLinkProps(termsUrl)}
          />
        )}
        {privacyUrl && (
          <Row
            icon="lock-closed-outline"
            title={t("accounts.about.privacy")}
            {...getLinkProps(privacyUrl)}
          />
        )}
        <Row
          icon="mail-outline"
          title={t("accounts.about.contact")}
          subtitle={contactEmail}
          onPress={() => openMail(contactEmail)}
        />
      </RowGroup>
      <SectionHeader title={t("accounts.about.credits")} />
      <RowGroup>
        {catalogCredits.map(({ name, licence, url }) => (
          <Row
            key={url}
            title={name}
            subtitle={licence ?? t("accounts.about.freeReuse")}
            {...getLinkProps(url)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">{t("accounts.about.creditsNote")}</Text>
    </>
  );
}
