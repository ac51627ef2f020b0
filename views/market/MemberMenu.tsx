// The header button and menu that report, block or unblock another user.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, IconButton, type MenuAction } from "@/components/ui";
import { useBlockActions } from "@/hooks/accounts/useBlocks";

interface MemberMenuProps {
  member: { id: string; displayName: string };
  isBlocked: boolean;
  /** The thread that a report lets a moderator read. */
  threadId?: string;
  /** Listed first. */
  extraActions?: MenuAction[];
}

export function MemberMenu({ member, isBlocked, threadId, extraActions = [] }: MemberMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blockUser, unblockUser } = useBlockActions();
  const [isOpen, setIsOpen] = useState(false);

  const reportAction: MenuAction = {
    label: t("market.profile.report"),
    icon: "flag-outline",
    onPress: () =>
      navigation.navigate("ReportForm", { targetType: "user", targetId: member.id, threadId }),
  };
  const blockAction: MenuAction = isBlocked
    ? {
        label: t("accounts.blocks.unblock"),
        icon: "lock-open-outline",
        onPress: () => unblockUser(member),
      }
    : {
        label: t("accounts.blocks.block"),
        icon: "ban-outline",
        isDestructive: true,
        onPress: () => blockUser(member),
      };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={member.displayName}
        actions={[...extraActions, reportAction, blockAction]}
      />
    </>
  );
}
