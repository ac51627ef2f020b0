// The dialog behind `requestConfirmation`. It is mounted once, at the root.
import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "./Button";
import { Card } from "./Card";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

import { useConfirmationStore } from "@/stores/confirmation";

export function ConfirmationHost() {
  const { t } = useTranslation();
  const { confirmation, resolve } = useConfirmationStore();
  const [answer, setAnswer] = useState<boolean | null>(null);
  if (!confirmation || !resolve) return null;

  // The caller resumes after the dialog has closed, so that iOS lets it present another modal.
  function deliverAnswer() {
    useConfirmationStore.setState({ confirmation: null, resolve: null });
    setAnswer(null);
    resolve?.(answer === true);
  }

  return (
    <Overlay
      isOpen={answer === null}
      placement="center"
      onClose={() => setAnswer(false)}
      onClosed={deliverAnswer}
    >
      <Card
        width="100%"
        maxWidth={360}
        maxHeight="90%"
        gap={8}
        padding={20}
        paddingBottom={12}
        borderRadius="$sheet"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.question}>
          <Text variant="heading" role="heading" textAlign="center">
            {confirmation.title}
          </Text>
          {confirmation.message ? (
            <Text color="$textSecondary" textAlign="center">
              {confirmation.message}
            </Text>
          ) : null}
        </ScrollView>
        <YStack gap={4} marginTop={12}>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? "danger" : "primary"}
            onPress={() => setAnswer(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t("common.cancel")}
            variant="plain"
            onPress={() => setAnswer(false)}
          />
        </YStack>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({ question: { gap: 8 } });
