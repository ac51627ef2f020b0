// Says what deletion erases and keeps, lists the orders that block it, and deletes the account.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import {
  Avatar,
  Button,
  Card,
  IconCircle,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  Separator,
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useDeleteAccount, useDeletionBlockers } from "@/hooks/accounts/useAccountSettings";
import { requestConfirmation } from "@/stores/confirmation";
import { useProfile } from "@/stores/profile";
import { showErrorToast, showToast } from "@/stores/toast";
import { joinDetails } from "@/utils/text";

const CONSEQUENCES = [
  { key: "erased", icon: "trash-outline", tone: "red" },
  { key: "withdrawn", icon: "pricetag-outline", tone: "orange" },
  { key: "kept", icon: "receipt-outline", tone: "blue" },
] as const;

const SKELETON = (
  <>
    <Skeleton height={320} borderRadius="$card" />
    <Skeleton height={52} borderRadius="$card" />
  </>
);

export function AccountDeletionScreen({ navigation }: ScreenProps<"AccountDeletion">) {
  const { t } = useTranslation();
  const blockers = useDeletionBlockers();
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("accounts.deletion.confirmTitle"),
      message: t("accounts.deletion.confirmMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Success unmounts this screen, and the callbacks of `mutate` would then not run.
    await deleteAccount
      .mutateAsync()
      .then(() => showToast(t("accounts.deletion.done")), showErrorToast);
  }

  return (
    <Screen
      title={t("accounts.deletion.title")}
      onRefresh={blockers.refetch}
      footer={
        <Button
          variant="danger"
          label={t("accounts.deletion.submit")}
          disabled={blockers.data?.items.length !== 0}
          isLoading={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <QueryView query={blockers} skeleton={SKELETON}>
        {({ items }) => (
          <>
            {items.length > 0 && (
              <BlockingOrders
                orders={items}
                onOpenOrder={(orderId) => navigation.navigate("OrderDetail", { orderId })}
              />
            )}
            <Consequences />
            <RowGroup>
              <Row
                icon="share-outline"
                title={t("accounts.deletion.exportFirst")}
                onPress={() => navigation.navigate("CollectionExport")}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface BlockingOrdersProps {
  orders: Schemas["BlockingOrder"][];
  onOpenOrder: (orderId: string) => void;
}

function BlockingOrders({ orders, onOpenOrder }: BlockingOrdersProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        icon="time-outline"
        title={t("accounts.deletion.blockedTitle", { count: orders.length })}
        message={t("accounts.deletion.blockedMessage")}
      />
      <RowGroup>
        {orders.map(({ id, gameTitle, isSale, status }) => (
          <Row
            key={id}
            title={gameTitle}
            subtitle={joinDetails(
              t(isSale ? "accounts.deletion.sale" : "accounts.deletion.purchase"),
              t(`accounts.deletion.waitingFor.${status}`),
            )}
            leading={<IconCircle icon={isSale ? "pricetag-outline" : "bag-outline"} />}
            onPress={() => onOpenOrder(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function Consequences() {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  return (
    <Card gap={16}>
      <XStack alignItems="center" gap={12}>
        <Avatar name={displayName} size={56} />
        <YStack flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </YStack>
      </XStack>
      <Separator />
      {CONSEQUENCES.map(({ key, icon, tone }) => (
        <XStack key={key} gap={12}>
          <IconCircle icon={icon} tone={tone} />
          <YStack flex={1}>
            <Text bold>{t(`accounts.deletion.${key}.title`)}</Text>
            <Text variant="secondary">{t(`accounts.deletion.${key}.message`)}</Text>
          </YStack>
        </XStack>
      ))}
    </Card>
  );
}
