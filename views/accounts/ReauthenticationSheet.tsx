// Asks for the password, or for the identity provider, when `runWithReauthentication` needs it.
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PASSWORD_INPUT_PROPS } from "./credentials";
import { ProviderButtons } from "./ProviderButtons";

import {
  Button,
  ErrorNotice,
  Notice,
  QueryView,
  Sheet,
  Skeleton,
  Text,
  TextField,
  YStack,
} from "@/components/ui";
import { usePasswordReauthentication } from "@/hooks/accounts/useAuthentication";
import { useFederatedReauthentication, useIdentityProviders } from "@/hooks/accounts/useFederation";
import { getErrorCodeMessage, getErrorMessage } from "@/locales/errorMessages";
import { useProfile } from "@/stores/profile";
import { finishReauthentication, useReauthenticationStore } from "@/stores/reauthentication";

const passwordSchema = z.object({ password: z.string().min(1) });

export function ReauthenticationSheet() {
  const { t } = useTranslation();
  const { hasPassword } = useProfile();
  const isRequested = useReauthenticationStore(({ resolve }) => resolve !== null);
  // The action resumes once the sheet has closed, because it may present a modal of its own.
  const [outcome, setOutcome] = useState<"confirmed" | "declined" | null>(null);
  const Proof = hasPassword ? PasswordProof : ProviderProof;

  // An action that is still waiting at sign-out must not resume in the next account.
  useEffect(() => () => finishReauthentication(false), []);

  function resumeAction() {
    finishReauthentication(outcome === "confirmed");
    setOutcome(null);
  }

  return (
    <Sheet
      isOpen={isRequested && outcome === null}
      onClose={() => setOutcome("declined")}
      onClosed={resumeAction}
      title={t("accounts.reauthentication.title")}
    >
      <YStack gap={14}>
        <Text color="$textSecondary">{t("accounts.reauthentication.message")}</Text>
        <Proof onConfirmed={() => setOutcome("confirmed")} />
      </YStack>
    </Sheet>
  );
}

function PasswordProof({ onConfirmed }: { onConfirmed: () => void }) {
  const { t } = useTranslation();
  const reauthenticate = usePasswordReauthentication();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: "" },
  });
  const submitForm = handleSubmit((body) =>
    reauthenticate.mutate(
      { body },
      {
        onSuccess: onConfirmed,
        onError: (error) => setError("password", { message: getErrorMessage(error) }),
      },
    ),
  );
  return (
    <>
      <TextField
        control={control}
        name="password"
        label={t("accounts.fields.password")}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t("common.continue")}
        isLoading={reauthenticate.isPending}
        onPress={submitForm}
      />
    </>
  );
}

function ProviderProof({ onConfirmed }: { onConfirmed: () => void }) {
  const providers = useIdentityProviders();
  const reauthenticate = useFederatedReauthentication();
  return (
    <>
      <QueryView query={providers} skeleton={<Skeleton height={48} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice message={getErrorCodeMessage("identity_provider_unavailable")} />
          ) : (
            <ProviderButtons
              providers={items}
              pendingProvider={reauthenticate.isPending ? reauthenticate.variables : undefined}
              onPress={(provider) =>
                reauthenticate.mutate(provider, {
                  onSuccess: (isConfirmed) => isConfirmed && onConfirmed(),
                })
              }
            />
          )
        }
      </QueryView>
      <ErrorNotice error={reauthenticate.error} />
    </>
  );
}
