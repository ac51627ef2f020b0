// The first screen of a signed-out user: what Vitrine is, and the sign-in form.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, PasswordField } from "./AccountFields";
import { FederatedSignIn } from "./FederatedSignIn";
import { emailSchema, passwordSchema } from "./schemas";
import { WelcomeLayout } from "./WelcomeLayout";

import { Button, ErrorNotice, TextLink, XStack, YStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useSignIn } from "@/hooks/accounts/useAuthentication";

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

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
      <EmailField control={control} name="email" onNext={() => setFocus("password")} />
      <PasswordField control={control} name="password" onSubmit={submitForm} />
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
