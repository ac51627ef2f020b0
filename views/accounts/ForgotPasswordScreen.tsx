// Asks for a password reset link. The link itself opens a page of the server.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField } from "./AccountFields";
import { IntroCard } from "./IntroCard";
import { emailSchema } from "./schemas";

import { Button, Card, EmptyState, ErrorNotice, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useRequestPasswordReset } from "@/hooks/accounts/useAuthentication";

const resetSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ route, navigation }: ScreenProps<"ForgotPassword">) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: route.params?.email ?? "" },
  });
  const submitForm = handleSubmit((body) => requestReset.mutate({ body }));

  if (requestReset.isSuccess) {
    return (
      <Screen title={t("accounts.reset.title")}>
        <EmptyState
          icon="mail-unread-outline"
          title={t("accounts.reset.sentTitle")}
          message={t("accounts.reset.sentMessage", requestReset.variables.body)}
          action={{ label: t("accounts.reset.done"), onPress: navigation.goBack }}
          secondaryAction={{ label: t("accounts.reset.notReceived"), onPress: requestReset.reset }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("accounts.reset.title")}
      footer={
        <Button
          label={t("accounts.reset.submit")}
          isLoading={requestReset.isPending}
          onPress={submitForm}
        />
      }
    >
      <IntroCard
        icon="key-outline"
        title={t("accounts.reset.heading")}
        message={t("accounts.reset.message")}
      />
      <Card>
        <EmailField control={control} name="email" onSubmit={submitForm} />
      </Card>
      <ErrorNotice error={requestReset.error} />
    </Screen>
  );
}
