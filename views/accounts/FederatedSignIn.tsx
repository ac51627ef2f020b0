// Signs in, or creates the account, through a provider. Renders nothing when there is none.
import { ProviderButtons } from "./ProviderButtons";

import { ErrorNotice } from "@/components/ui";
import { useFederatedSignIn, useIdentityProviders } from "@/hooks/accounts/useFederation";

export function FederatedSignIn() {
  const providers = useIdentityProviders();
  const signIn = useFederatedSignIn();
  return (
    <>
      <ProviderButtons
        providers={providers.data?.items ?? []}
        pendingProvider={signIn.isPending ? signIn.variables : undefined}
        onPress={signIn.mutate}
      />
      <ErrorNotice error={signIn.error} />
    </>
  );
}
