// The user's purchases and sales, newest first.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OrderRow } from "./OrderRow";

import { EmptyState, PagedList, Screen, SegmentedControl } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import type { PartyRole } from "@/constants/routes/orders";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useOrders } from "@/hooks/orders/useOrders";
import { useOpenTab } from "@/hooks/useOpenTab";

const ROLES: PartyRole[] = ["buyer", "seller"];
const EMPTY_ICONS = { buyer: "bag-handle-outline", seller: "pricetag-outline" } as const;

export function OrderListScreen({ route, navigation }: ScreenProps<"OrderList">) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [role, setRole] = useState<PartyRole>(route.params?.role === "seller" ? "seller" : "buyer");
  const orders = useOnlineOnly(useOrders(role));
  const emptyActions = {
    buyer: { label: t("market.browse"), onPress: () => openTab({ screen: "MarketTab" }) },
    seller: {
      label: t("market.ownListings.sell"),
      onPress: () => navigation.navigate("SellPicker"),
    },
  };

  return (
    <Screen title={t("market.orders")} isScrollable={false}>
      <PagedList
        query={orders}
        getKey={(order) => order.id}
        header={
          <SegmentedControl
            label={t("market.orders")}
            size="large"
            options={ROLES.map((value) => ({ value, label: t(`orders.list.${value}.tab`) }))}
            value={role}
            onChange={setRole}
          />
        }
        empty={
          <EmptyState
            icon={EMPTY_ICONS[role]}
            title={t(`orders.list.${role}.emptyTitle`)}
            message={t(`orders.list.${role}.emptyMessage`)}
            action={emptyActions[role]}
          />
        }
        renderItem={(order) => (
          <OrderRow
            order={order}
            onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
