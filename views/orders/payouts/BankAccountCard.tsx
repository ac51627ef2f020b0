// The saved bank account, with all of its IBAN masked but the last four characters.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card, Icon, Tag, Text, XStack } from "@/components/ui";

export function BankAccountCard({ account }: { account: Schemas["PayoutAccountResponse"] }) {
  const { t } = useTranslation();
  const isActive = account.status === "active";
  return (
    <Card padding={20} backgroundColor="$peach">
      <XStack justifyContent="space-between" gap={12} marginBottom={28}>
        <Icon name="wallet-outline" size={28} />
        <Tag
          label={t(isActive ? "orders.payouts.active" : "orders.payouts.pending")}
          icon={isActive ? "checkmark" : "time-outline"}
          tone={isActive ? "green" : "blue"}
        />
      </XStack>
      <Text
        variant="subtitle"
        numeric
        aria-label={t("orders.payouts.ibanEnding", { last4: account.ibanLast4 ?? "" })}
      >
        •••• •••• {account.ibanLast4}
      </Text>
      <Text marginTop={2}>{account.holderName}</Text>
    </Card>
  );
}
