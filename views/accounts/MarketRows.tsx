// The Profil tab's links to the user's buying and selling, with unread counts.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CountRow } from "@/components/CountRow";
import { Row, RowGroup } from "@/components/ui";
import { useUnreadCounts } from "@/hooks/market/useUnreadCounts";
import { useProfile } from "@/stores/profile";

export function MarketRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payoutStatus } = useProfile();
  const unread = useUnreadCounts();
  return (
    <RowGroup>
      <CountRow
        icon="receipt-outline"
        title={t("accounts.profile.orders")}
        count={unread.orderCount}
        onPress={() => navigation.navigate("OrderList")}
      />
      <CountRow
        icon="chatbubbles-outline"
        title={t("accounts.profile.messages")}
        count={unread.messageCount}
        onPress={() => navigation.navigate("ThreadList")}
      />
      <Row
        icon="pricetag-outline"
        title={t("accounts.profile.listings")}
        onPress={() => navigation.navigate("MyListings")}
      />
      <Row
        icon="heart-outline"
        title={t("accounts.profile.wishlist")}
        onPress={() => navigation.navigate("Wishlist")}
      />
      <Row
        icon="wallet-outline"
        title={t("accounts.profile.payouts")}
        value={t(`accounts.profile.payoutStatuses.${payoutStatus}`)}
        onPress={() => navigation.navigate("PayoutSetup")}
      />
    </RowGroup>
  );
}
