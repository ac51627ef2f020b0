// Offers to block a user who was just reported, unless they are already blocked.
import { useTranslation } from "react-i18next";

import { IconCircle, Row, RowGroup } from "@/components/ui";
import { useBlockActions } from "@/hooks/accounts/useBlocks";
import { usePublicProfile } from "@/hooks/market/usePublicProfile";

export function BlockUserRow({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const user = usePublicProfile(userId).data;
  const { blockUser } = useBlockActions();
  if (!user || user.isBlocked) return null;
  return (
    <RowGroup>
      <Row
        title={t("moderation.report.block", { name: user.displayName })}
        subtitle={t("moderation.report.blockHint")}
        leading={<IconCircle icon="hand-left-outline" tone="red" />}
        onPress={() => blockUser(user)}
      />
    </RowGroup>
  );
}
