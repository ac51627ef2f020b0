// The user's threads, the most recent first.
import { useTranslation } from "react-i18next";

import { ThreadRow } from "./ThreadRow";

import { EmptyState, PagedList, Screen } from "@/components/ui";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useThreads } from "@/hooks/market/useThreads";
import { useOpenTab } from "@/hooks/useOpenTab";

export function ThreadListScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const threads = useOnlineOnly(useThreads());
  const browseAction = {
    label: t("market.browse"),
    onPress: () => openTab({ screen: "MarketTab" }),
  };
  return (
    <Screen title={t("market.threads.title")} isScrollable={false}>
      <PagedList
        query={threads}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t("market.threads.emptyTitle")}
            message={t("market.threads.emptyMessage")}
            action={browseAction}
          />
        }
      />
    </Screen>
  );
}
