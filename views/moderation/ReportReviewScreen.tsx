// The queue of reports: the reported listing or user, what was said about it, and the decision.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Conversation } from "./Conversation";
import type { DecisionPrompt } from "./DecisionSheet";
import { ItemEvidence } from "./ItemEvidence";
import { ReviewQueue } from "./ReviewQueue";

import type { Schemas } from "@/api/types";
import { Avatar, Row, RowGroup, SectionHeader, Tag, Text, XStack, YStack } from "@/components/ui";
import { ROW_PADDING } from "@/components/ui/Row";
import { decideReport } from "@/hooks/moderation/decisions";
import { useReportMessages, useReportQueue } from "@/hooks/moderation/useQueues";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

type ReportCase = Schemas["ReportCase"];

const ACTIONS = [
  { action: "dismiss_reports", variant: "secondary" },
  { action: "suspend_user", variant: "danger" },
  { action: "hide_listing", variant: "primary" },
] as const;

function getPrompts({ id, allowedActions }: ReportCase): DecisionPrompt[] {
  return ACTIONS.filter(({ action }) => allowedActions.includes(action)).map(
    ({ action, variant }) => ({
      key: action,
      variant,
      sendRequest: (explanation) => decideReport(id, { action, explanation }),
    }),
  );
}

export function ReportReviewScreen() {
  return (
    <ReviewQueue
      queue="reports"
      query={useReportQueue()}
      getId={(reportCase) => reportCase.id}
      describeItem={({ user, listing }) => joinDetails(user.displayName, listing?.game.title)}
      renderItem={(reportCase) => <ReportCaseView {...reportCase} />}
      getPrompts={getPrompts}
    />
  );
}

function ReportCaseView({ user, listing, reports }: ReportCase) {
  const { t } = useTranslation();
  const statusTag = listing && listing.status !== "active" && (
    <Tag tone="red" label={t(`moderation.reports.listingStatuses.${listing.status}`)} />
  );
  return (
    <>
      {listing && <ItemEvidence item={listing} price={listing.price} tag={statusTag} />}
      <ReportedUserCard user={user} />
      <SectionHeader title={t("moderation.reports.count", { count: reports.length })} />
      <RowGroup>
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </RowGroup>
      {reports.map(
        (report) =>
          report.threadId && <ReportConversation key={report.id} report={report} user={user} />,
      )}
    </>
  );
}

function ReportedUserCard({ user }: Pick<ReportCase, "user">) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title={user.displayName}
        subtitle={joinDetails(
          t("moderation.reports.memberSince", { date: formatMonth(user.createdAt) }),
          user.sanctionCount > 0 &&
            t("moderation.reports.sanctions", { count: user.sanctionCount }),
          user.suspendedAt && t("moderation.reports.suspended"),
        )}
        leading={<Avatar name={user.displayName} size={44} />}
        onPress={() => navigation.navigate("SellerProfile", { userId: user.id })}
      />
    </RowGroup>
  );
}

function ReportRow({ report }: { report: Schemas["CaseReport"] }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  return (
    <YStack gap={6} padding={ROW_PADDING}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={6}>
        <Tag tone="red" label={t(`moderation.categories.${report.category}.label`)} />
        <Text variant="secondary">
          {joinDetails(report.reporterName, formatRelativeTime(report.createdAt))}
        </Text>
      </XStack>
      {report.reason ? <Text>{report.reason}</Text> : null}
    </YStack>
  );
}

interface ReportConversationProps extends Pick<ReportCase, "user"> {
  report: Schemas["CaseReport"];
}

function ReportConversation({ report, user }: ReportConversationProps) {
  const messages = useReportMessages(report.id);
  return <Conversation query={messages} subject={user} peerName={report.reporterName} />;
}
