// Reports a listing or a user, with a category and optional details.
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BlockUserRow } from "./BlockUserRow";
import { MAX_TEXT_LENGTH } from "./limits";
import { ListingTarget, UserTarget } from "./ReportTarget";

import { hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import {
  Button,
  Card,
  EmptyState,
  Icon,
  IconCircle,
  Notice,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  TextField,
  Touchable,
  YStack,
} from "@/components/ui";
import { ROW_LAYOUT } from "@/components/ui/Row";
import type { ScreenProps } from "@/constants/routes";
import { useCreateReport } from "@/hooks/moderation/useReport";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { showErrorToast } from "@/stores/toast";

type Category = Schemas["ReportCategory"];

const CATEGORIES: Record<Schemas["ReportTargetType"], Category[]> = {
  listing: ["reproduction", "wrong_description", "scam", "abuse", "other"],
  user: ["scam", "abuse", "reproduction", "other"],
};

const CATEGORY_ICONS = {
  reproduction: { icon: "copy-outline", tone: "purple" },
  wrong_description: { icon: "document-text-outline", tone: "blue" },
  scam: { icon: "warning-outline", tone: "orange" },
  abuse: { icon: "hand-left-outline", tone: "red" },
  other: { icon: "ellipsis-horizontal", tone: "neutral" },
} as const;

const reasonSchema = z.string().trim().max(MAX_TEXT_LENGTH);
const reportSchema = z.discriminatedUnion("category", [
  z.object({ category: z.literal("other"), reason: reasonSchema.min(1) }),
  z.object({ category: z.enum(CATEGORIES.listing).exclude(["other"]), reason: reasonSchema }),
]);

export function ReportFormScreen({ route, navigation }: ScreenProps<"ReportForm">) {
  const { t } = useTranslation();
  const { targetId, threadId } = route.params;
  // A deep link can carry any text.
  const targetType = route.params.targetType === "user" ? "user" : "listing";
  const createReport = useCreateReport();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: "" },
  });
  const { field: category } = useController({ control, name: "category" });
  const isRepeated = hasErrorCode(createReport.error, "already_reported");
  const isFiled = createReport.isSuccess || isRepeated;
  useDiscardGuard(formState.dirtyFields.reason === true && !isFiled);

  const submitForm = handleSubmit((values) =>
    createReport.mutate(
      { body: { ...values, targetType, targetId, threadId } },
      { onError: (error) => !hasErrorCode(error, "already_reported") && showErrorToast(error) },
    ),
  );

  const title = t(`moderation.report.titles.${targetType}`);
  if (isFiled) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="shield-checkmark-outline"
          title={t(isRepeated ? "moderation.report.repeatedTitle" : "moderation.report.sentTitle")}
          message={t("moderation.report.sentMessage")}
          action={{ label: t("common.close"), onPress: navigation.goBack }}
        />
        {targetType === "user" && <BlockUserRow userId={targetId} />}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t("moderation.report.submit")}
          disabled={!category.value}
          isLoading={createReport.isPending}
          onPress={submitForm}
        />
      }
    >
      {targetType === "user" ? (
        <UserTarget userId={targetId} />
      ) : (
        <ListingTarget listingId={targetId} />
      )}
      <Notice
        tone="blue"
        icon="eye-off-outline"
        message={t(threadId ? "moderation.report.threadPrivacy" : "moderation.report.privacy")}
      />
      <SectionHeader title={t("moderation.report.question")} />
      <YStack role="radiogroup" aria-label={t("moderation.report.question")}>
        <RowGroup>
          {CATEGORIES[targetType].map((value) => (
            <CategoryRow
              key={value}
              category={value}
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </RowGroup>
      </YStack>
      <Card>
        <TextField
          control={control}
          name="reason"
          label={t("moderation.report.reason")}
          placeholder={t("moderation.report.reasonPlaceholder")}
          isOptional={category.value !== "other"}
          multiline
        />
      </Card>
    </Screen>
  );
}

interface CategoryRowProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryRow({ category, isSelected, onPress }: CategoryRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      flexDirection="row"
      {...ROW_LAYOUT}
    >
      <IconCircle {...CATEGORY_ICONS[category]} />
      <YStack flex={1}>
        <Text bold>{t(`moderation.categories.${category}.label`)}</Text>
        <Text variant="secondary">{t(`moderation.categories.${category}.hint`)}</Text>
      </YStack>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "gain" : "textSecondary"}
      />
    </Touchable>
  );
}
