// Asks for the password, or for the identity provider, when `runWithReauthentication` needs it.
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PasswordField } from "./AccountFields";
import { ProviderButtons } from "./ProviderButtons";
import { passwordSchema } from "./schemas";

import {
  Button,
  ErrorNotice,
  Notice,
  QueryView,
  Sheet,
  Skeleton,
  Text,
  YStack,
} from "@/components/ui";
import { usePasswordReauthentication } from "@/hooks/accounts/useAuthentication";
import { useFederatedReauthentication, useIdentityProviders } from "@/hooks/accounts/useFederation";
import { getErrorCodeMessage, getErrorMessage } from "@/locales/errorMessages";
import { useProfile } from "@/stores/profile";
import { finishReauthentication, useReauthenticationStore } from "@/stores/reauthentication";

const passwordFormSchema = z.object({ password: passwordSchema });

export function ReauthenticationSheet() {
  const { t } = useTranslation();
  const { hasPassword } = useProfile();
  const isRequested = useReauthenticationStore(({ resolve }) => resolve !== null);
  // The action resumes once the sheet has closed, because it may present a modal of its own.
  const [outcome, setOutcome] = useState<"confirmed" | "declined" | null>(null);
  const Challenge = hasPassword ? PasswordChallenge : ProviderChallenge;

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
        <Challenge onConfirmed={() => setOutcome("confirmed")} />
      </YStack>
    </Sheet>
  );
}

function PasswordChallenge({ onConfirmed }: { onConfirmed: () => void }) {
  const { t } = useTranslation();
  const reauthenticate = usePasswordReauthentication();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordFormSchema),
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
      <PasswordField control={control} name="password" autoFocus onSubmit={submitForm} />
      <Button
        label={t("common.continue")}
        isLoading={reauthenticate.isPending}
        onPress={submitForm}
      />
    </>
  );
}

function ProviderChallenge({ onConfirmed }: { onConfirmed: () => void }) {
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
