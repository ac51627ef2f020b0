// The users whom the user has blocked, each with an unblock button.
import { useTranslation } from "react-i18next";

import { IntroCard } from "./IntroCard";

import { Avatar, Button, EmptyState, PagedList, Row, Screen } from "@/components/ui";
import { useBlockActions, useBlockedUsers } from "@/hooks/accounts/useBlocks";
import { useFormat } from "@/locales/useFormat";

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const blockedUsers = useBlockedUsers();
  const { unblockUser } = useBlockActions();
  const hasBlockedUsers = Boolean(blockedUsers.data?.pages[0]?.items.length);
  return (
    <Screen title={t("accounts.blocks.title")} isScrollable={false}>
      <PagedList
        query={blockedUsers}
        header={
          hasBlockedUsers && (
            <IntroCard
              icon="hand-left-outline"
              title={t("accounts.blocks.heading")}
              message={t("accounts.blocks.message")}
            />
          )
        }
        getKey={(user) => user.id}
        renderItem={(user) => (
          <Row
            title={user.displayName}
            subtitle={t("accounts.blocks.since", { date: formatDay(user.blockedAt) })}
            leading={<Avatar name={user.displayName} size={40} />}
            trailing={
              <Button
                size="small"
                variant="secondary"
                label={t("accounts.blocks.unblock")}
                aria-label={`${t("accounts.blocks.unblock")} ${user.displayName}`}
                onPress={() => unblockUser(user)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="hand-left-outline"
            title={t("accounts.blocks.emptyTitle")}
            message={t("accounts.blocks.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
