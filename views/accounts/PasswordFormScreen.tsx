// Changes the password, or gives one to an account that signs in through a provider.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PasswordField } from "./AccountFields";
import { IntroCard } from "./IntroCard";
import { newPasswordSchema, passwordSchema } from "./schemas";

import { hasErrorCode } from "@/api/errors";
import { Button, Card, Screen, Separator, TextLink, XStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useChangePassword } from "@/hooks/accounts/useAccountSettings";
import { getErrorMessage } from "@/locales/errorMessages";
import { useProfile } from "@/stores/profile";
import { showErrorToast, showToast } from "@/stores/toast";

// `currentPassword` is absent when the account has none.
const passwordFormSchema = z.object({
  currentPassword: passwordSchema.optional(),
  newPassword: newPasswordSchema,
});

export function PasswordFormScreen({ navigation }: ScreenProps<"PasswordForm">) {
  const { t } = useTranslation();
  const { email, hasPassword } = useProfile();
  const changePassword = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: hasPassword ? "" : undefined, newPassword: "" },
  });

  function closeForm() {
    showToast(t("accounts.password.saved"));
    navigation.goBack();
  }

  function showError(error: unknown) {
    if (!hasErrorCode(error, "wrong_password")) return showErrorToast(error);
    setError("currentPassword", { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((body) =>
    changePassword.mutate(body, { onSuccess: closeForm, onError: showError }),
  );

  return (
    <Screen
      title={t("accounts.fields.password")}
      footer={
        <Button
          label={t("common.save")}
          isLoading={changePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <IntroCard
        icon="key-outline"
        title={t(hasPassword ? "accounts.password.change" : "accounts.password.create")}
        message={t("accounts.password.notice")}
      />
      <Card gap={14}>
        {hasPassword && (
          <>
            <PasswordField
              control={control}
              name="currentPassword"
              label={t("accounts.password.current")}
              onNext={() => setFocus("newPassword")}
            />
            <XStack marginTop={-4}>
              <TextLink
                label={t("accounts.signIn.forgotPassword")}
                onPress={() => navigation.navigate("ForgotPassword", { email })}
              />
            </XStack>
            <Separator />
          </>
        )}
        <PasswordField
          control={control}
          name="newPassword"
          label={t("accounts.password.new")}
          isNew
          onSubmit={submitForm}
        />
      </Card>
    </Screen>
  );
}
