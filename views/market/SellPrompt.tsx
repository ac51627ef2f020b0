// An empty state that invites the user to pick a game to sell.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";

export function SellPrompt({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t("market.ownListings.sell"),
    onPress: () => navigation.navigate("SellPicker"),
  };
  return <EmptyState icon="pricetags-outline" title={title} message={message} action={action} />;
}
