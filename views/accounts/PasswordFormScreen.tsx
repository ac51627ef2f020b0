// Changes the password, or gives one to an account that signs in through a provider.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MIN_PASSWORD_LENGTH, newPasswordSchema, PASSWORD_INPUT_PROPS } from "./credentials";

import { hasErrorCode } from "@/api/errors";
import { Button, Card, Notice, Screen, TextField, TextLink, XStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useChangePassword } from "@/hooks/accounts/useAccountSettings";
import { getErrorMessage } from "@/locales/errorMessages";
import { useProfile } from "@/stores/profile";
import { showErrorToast, showToast } from "@/stores/toast";

// `currentPassword` is absent when the account has none.
const passwordSchema = z.object({
  currentPassword: z.string().min(1).optional(),
  newPassword: newPasswordSchema,
});

export function PasswordFormScreen({ navigation }: ScreenProps<"PasswordForm">) {
  const { t } = useTranslation();
  const { email, hasPassword } = useProfile();
  const changePassword = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordSchema),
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
      {hasPassword && (
        <Card gap={10}>
          <TextField
            control={control}
            name="currentPassword"
            label={t("accounts.password.current")}
            {...PASSWORD_INPUT_PROPS}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("newPassword")}
          />
          <XStack>
            <TextLink
              label={t("accounts.signIn.forgotPassword")}
              onPress={() => navigation.navigate("ForgotPassword", { email })}
            />
          </XStack>
        </Card>
      )}
      <Card>
        <TextField
          control={control}
          name="newPassword"
          label={t("accounts.password.new")}
          hint={t("common.validation.minLength", { limit: MIN_PASSWORD_LENGTH })}
          {...PASSWORD_INPUT_PROPS}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Notice tone="blue" icon="phone-portrait-outline" message={t("accounts.password.notice")} />
    </Screen>
  );
}
