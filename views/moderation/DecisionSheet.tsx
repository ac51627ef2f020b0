// Collects the explanation of a decision, which the people concerned will read, and sends it.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MAX_TEXT_LENGTH } from "./limits";

import {
  Button,
  ErrorNotice,
  Icon,
  SegmentedField,
  Sheet,
  Text,
  TextField,
  Touchable,
  YStack,
} from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { useSendDecision } from "@/hooks/moderation/decisions";
import type { moderation } from "@/locales/fr/moderation";
import { showToast } from "@/stores/toast";

export interface DecisionPrompt {
  /** Names the text under `moderation.prompts`. */
  key: keyof (typeof moderation)["prompts"];
  variant: ButtonProps["variant"];
  /** A yes-or-no question that must be answered too. */
  question?: string;
  sendRequest: (explanation: string, answer: boolean | undefined) => Promise<unknown>;
}

interface DecisionSheetProps {
  itemDescription: string;
  prompt: DecisionPrompt;
  isOpen: boolean;
  onClose: () => void;
}

function buildSchema(hasQuestion: boolean) {
  return z.object({
    explanation: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
    answer: hasQuestion ? z.boolean() : z.boolean().optional(),
  });
}

export function DecisionSheet({ itemDescription, prompt, isOpen, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const text = t(`moderation.prompts.${prompt.key}`, { returnObjects: true });
  const sendDecision = useSendDecision();
  const { control, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(buildSchema(prompt.question !== undefined)),
    defaultValues: { explanation: "" },
  });

  function appendSuggestion(suggestion: string) {
    const explanation = getValues("explanation").trim();
    if (explanation.includes(suggestion)) return;
    setValue("explanation", `${explanation} ${suggestion}`.trim(), { shouldValidate: true });
  }

  function closeAfterDecision() {
    showToast(t("moderation.review.decided"));
    onClose();
  }

  const submitForm = handleSubmit(({ explanation, answer }) =>
    sendDecision.mutate(() => prompt.sendRequest(explanation, answer), {
      onSuccess: closeAfterDecision,
    }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={text.label}
      footer={
        <YStack gap={8}>
          <ErrorNotice error={sendDecision.error} />
          <Button
            label={t("moderation.review.confirm")}
            variant={prompt.variant === "danger" ? "danger" : "primary"}
            isLoading={sendDecision.isPending}
            onPress={submitForm}
          />
        </YStack>
      }
    >
      <YStack gap={14}>
        <YStack gap={2} padding={12} borderRadius="$control" backgroundColor="$tile">
          <Text bold>{itemDescription}</Text>
          <Text variant="secondary">{text.consequence}</Text>
        </YStack>
        {prompt.question && (
          <SegmentedField
            control={control}
            name="answer"
            label={prompt.question}
            options={[
              { value: true, label: t("moderation.review.yes") },
              { value: false, label: t("moderation.review.no") },
            ]}
          />
        )}
        <TextField
          control={control}
          name="explanation"
          label={t("moderation.review.explanation")}
          placeholder={t("moderation.review.explanationPlaceholder")}
          multiline
        />
        <YStack gap={6}>
          {Object.values<string>(text.suggestions).map((suggestion) => (
            <Suggestion
              key={suggestion}
              text={suggestion}
              onPress={() => appendSuggestion(suggestion)}
            />
          ))}
        </YStack>
      </YStack>
    </Sheet>
  );
}

function Suggestion({ text, onPress }: { text: string; onPress: () => void }) {
  return (
    <Touchable
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={8}
      minHeight="$touch"
      paddingHorizontal={12}
      paddingVertical={6}
      borderWidth={1}
      borderColor="$field"
      borderRadius="$control"
    >
      <Icon name="add" size={16} color="link" />
      <Text variant="secondary" color="$text" flex={1}>
        {text}
      </Text>
    </Touchable>
  );
}
