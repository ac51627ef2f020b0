// Creates an account with an e-mail address and a password.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { CountryField, DisplayNameField, EmailField, PasswordField } from "./AccountFields";
import { BrandCard } from "./BrandCard";
import { displayNameSchema, emailSchema, newPasswordSchema } from "./schemas";

import { hasErrorCode } from "@/api/errors";
import { Button, Card, Screen, TextLink, XStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useSignUp } from "@/hooks/accounts/useAuthentication";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { getDeviceCountry } from "@/locales/countries";
import { getErrorMessage } from "@/locales/errorMessages";
import { useLanguage } from "@/locales/useFormat";
import { showErrorToast } from "@/stores/toast";

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  country: z.string(),
});

export function SignUpScreen({ navigation }: ScreenProps<"SignUp">) {
  const { t } = useTranslation();
  const language = useLanguage();
  const signUp = useSignUp();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: "", email: "", password: "", country: getDeviceCountry() },
  });
  useDiscardGuard(formState.isDirty);

  function showError(error: unknown) {
    if (!hasErrorCode(error, "email_taken")) return showErrorToast(error);
    setError("email", { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((account) =>
    signUp.mutate({ ...account, language }, { onError: showError }),
  );

  return (
    <Screen
      title={t("accounts.signUp.title")}
      footer={
        <Button
          label={t("accounts.signUp.submit")}
          isLoading={signUp.isPending}
          onPress={submitForm}
        />
      }
    >
      <BrandCard title={t("accounts.signUp.heading")} caption={t("accounts.signUp.pitch")} />
      <Card gap={14}>
        <DisplayNameField control={control} name="displayName" onNext={() => setFocus("email")} />
        <EmailField control={control} name="email" onNext={() => setFocus("password")} />
        <PasswordField control={control} name="password" isNew />
        <CountryField control={control} name="country" />
      </Card>
      <XStack justifyContent="center">
        <TextLink label={t("accounts.signUp.legal")} onPress={() => navigation.navigate("About")} />
      </XStack>
    </Screen>
  );
}
