// The users whom the user has blocked, and the way to unblock them.
import { useTranslation } from "react-i18next";

import { Avatar, Button, EmptyState, PagedList, Row, Screen } from "@/components/ui";
import { useBlockActions, useBlockedUsers } from "@/hooks/accounts/useBlocks";
import { useFormat } from "@/locales/useFormat";

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const blockedUsers = useBlockedUsers();
  const { unblockUser } = useBlockActions();
  return (
    <Screen title={t("accounts.blocks.title")} isScrollable={false}>
      <PagedList
        query={blockedUsers}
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
