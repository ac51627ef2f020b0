// One button for each identity provider.
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import type { IdentityProvider } from "@/hooks/accounts/useFederation";

interface ProviderButtonsProps {
  providers: IdentityProvider[];
  /** The provider whose page is open. */
  pendingProvider: IdentityProvider | undefined;
  onPress: (provider: IdentityProvider) => void;
}

export function ProviderButtons({ providers, pendingProvider, onPress }: ProviderButtonsProps) {
  const { t } = useTranslation();
  return providers.map((provider) => (
    <Button
      key={provider.id}
      variant="secondary"
      icon="key-outline"
      label={t("accounts.signIn.withProvider", { provider: provider.name })}
      isLoading={provider.id === pendingProvider?.id}
      onPress={() => onPress(provider)}
    />
  ));
}
