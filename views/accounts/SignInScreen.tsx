// The first screen of a signed-out user: what Vitrine is, and the sign-in form.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EMAIL_INPUT_PROPS, emailSchema, PASSWORD_INPUT_PROPS } from "./credentials";
import { FederatedSignIn } from "./FederatedSignIn";
import { WelcomeLayout } from "./WelcomeLayout";

import { Button, ErrorNotice, TextField, TextLink, XStack, YStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useSignIn } from "@/hooks/accounts/useAuthentication";

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <WelcomeLayout>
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
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <XStack justifyContent="flex-end" marginTop={-4}>
        <TextLink
          label={t("accounts.signIn.forgotPassword")}
          onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
        />
      </XStack>
      <ErrorNotice error={signIn.error} />
      <YStack gap={8}>
        <Button
          label={t("accounts.signIn.submit")}
          isLoading={signIn.isPending}
          onPress={submitForm}
        />
        <FederatedSignIn />
        <Button
          label={t("accounts.signIn.createAccount")}
          variant="plain"
          onPress={() => navigation.navigate("SignUp")}
        />
      </YStack>
    </WelcomeLayout>
  );
}
