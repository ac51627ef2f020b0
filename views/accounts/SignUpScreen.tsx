// Creates an account with an e-mail address and a password.
import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  displayNameSchema,
  EMAIL_INPUT_PROPS,
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  PASSWORD_INPUT_PROPS,
} from "./credentials";

import { hasErrorCode } from "@/api/errors";
import { ShelfIllustration } from "@/components/ShelfIllustration";
import {
  Button,
  Card,
  Screen,
  SelectField,
  Text,
  TextField,
  TextLink,
  XStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useSignUp } from "@/hooks/accounts/useAuthentication";
import { getDeviceCountry, listCountryOptions } from "@/locales/countries";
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
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const signUp = useSignUp();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: "", email: "", password: "", country: getDeviceCountry() },
  });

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
      <Card alignItems="center" gap={2} paddingVertical={20} backgroundColor="$peach">
        <ShelfIllustration maxWidth={200} />
        <Text variant="heading" textAlign="center" marginTop={10}>
          {t("accounts.signUp.heading")}
        </Text>
        <Text variant="secondary" color="$text" textAlign="center">
          {t("accounts.signUp.pitch")}
        </Text>
      </Card>
      <Card gap={14}>
        <TextField
          control={control}
          name="displayName"
          label={t("accounts.fields.displayName")}
          hint={t("accounts.signUp.displayNameHint")}
          autoComplete="nickname"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("email")}
        />
        <TextField
          control={control}
          name="email"
          label={t("accounts.fields.email")}
          {...EMAIL_INPUT_PROPS}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("password")}
        />
        <TextField
          control={control}
          name="password"
          label={t("accounts.fields.password")}
          hint={t("common.validation.minLength", { limit: MIN_PASSWORD_LENGTH })}
          {...PASSWORD_INPUT_PROPS}
          autoComplete="new-password"
        />
        <SelectField
          control={control}
          name="country"
          label={t("accounts.fields.country")}
          options={countryOptions}
        />
      </Card>
      <XStack justifyContent="center">
        <TextLink label={t("accounts.signUp.legal")} onPress={() => navigation.navigate("About")} />
      </XStack>
    </Screen>
  );
}
