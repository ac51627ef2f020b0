// A shipping address, laid out as on a parcel.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card, IconCircle, Text, TextLink, useIsTextLarge, YStack } from "@/components/ui";
import { useDevice } from "@/device/context";
import { getCountryName } from "@/locales/countries";
import { useLanguage } from "@/locales/useFormat";
import { showErrorToast, showToast } from "@/stores/toast";

export type Address = Schemas["ShippingAddress-Output"];

interface AddressCardProps {
  address: Address;
  /** Without it, the card offers to copy the address. */
  onEdit?: () => void;
}

export function AddressCard({ address, onEdit }: AddressCardProps) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const isTextLarge = useIsTextLarge();
  const country = getCountryName(address.country, useLanguage());
  const lines = [
    address.line1,
    address.line2,
    `${address.postcode} ${address.city}, ${country}`,
    address.relayPoint && t("orders.address.relayPointLine", { name: address.relayPoint }),
    address.phone,
  ].filter(Boolean);

  function copyAddress() {
    sharing
      .copyText([address.name, ...lines].join("\n"))
      .then(() => showToast(t("orders.address.copied")), showErrorToast);
  }

  const link = (
    <TextLink
      label={t(onEdit ? "common.edit" : "orders.address.copy")}
      onPress={onEdit ?? copyAddress}
    />
  );
  return (
    <Card flexDirection="row" alignItems="flex-start" gap={12} padding={14}>
      <IconCircle icon="location-outline" tone="blue" />
      <YStack flex={1} alignItems="flex-start">
        <Text bold>{address.name}</Text>
        <Text color="$textSecondary">{lines.join("\n")}</Text>
        {isTextLarge && link}
      </YStack>
      {!isTextLarge && link}
    </Card>
  );
}
