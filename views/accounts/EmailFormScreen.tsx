// Changes the account's e-mail address, which then has to be verified.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField } from "./AccountFields";
import { IntroCard } from "./IntroCard";
import { emailSchema } from "./schemas";

import { hasErrorCode } from "@/api/errors";
import { Button, Card, Screen, Separator, Text, YStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useChangeEmail } from "@/hooks/accounts/useAccountSettings";
import { getErrorMessage } from "@/locales/errorMessages";
import { useProfile } from "@/stores/profile";
import { showErrorToast, showToast } from "@/stores/toast";

const emailFormSchema = z.object({ email: emailSchema });

export function EmailFormScreen({ navigation }: ScreenProps<"EmailForm">) {
  const { t } = useTranslation();
  const currentEmail = useProfile().email;
  const changeEmail = useChangeEmail();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: "" },
  });

  function closeForm(email: string) {
    showToast(t("accounts.verification.sent", { email }));
    navigation.goBack();
  }

  function showError(error: unknown) {
    if (!hasErrorCode(error, "email_taken")) return showErrorToast(error);
    setError("email", { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(({ email }) => {
    if (email.toLowerCase() === currentEmail)
      return setError("email", { message: t("accounts.email.unchanged") });
    changeEmail.mutate({ email }, { onSuccess: () => closeForm(email), onError: showError });
  });

  return (
    <Screen
      title={t("accounts.fields.email")}
      footer={
        <Button
          label={t("accounts.email.submit")}
          isLoading={changeEmail.isPending}
          onPress={submitForm}
        />
      }
    >
      <IntroCard
        icon="at-outline"
        title={t("accounts.email.heading")}
        message={t("accounts.email.notice")}
      />
      <Card gap={14}>
        <YStack>
          <Text variant="secondary">{t("accounts.email.current")}</Text>
          <Text bold>{currentEmail}</Text>
        </YStack>
        <Separator />
        <EmailField
          control={control}
          name="email"
          label={t("accounts.email.new")}
          hint={t("accounts.email.hint")}
          onSubmit={submitForm}
        />
      </Card>
    </Screen>
  );
}
