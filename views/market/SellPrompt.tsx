// An empty state that sends the user to their collection to pick a game to sell.
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";
import { useOpenTab } from "@/hooks/useOpenTab";

export function SellPrompt({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const action = {
    label: t("market.ownListings.sell"),
    onPress: () => openTab({ screen: "CollectionTab" }),
  };
  return <EmptyState icon="pricetags-outline" title={title} message={message} action={action} />;
}
