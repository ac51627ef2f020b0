// The button that sends or downloads a file, under the reason why it failed or is disabled.
import { Button, ErrorNotice, Notice, YStack } from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { useIsOnline } from "@/stores/connection";

type TransferButtonProps = ButtonProps & { error: unknown; offlineMessage: string };

export function TransferButton({ error, offlineMessage, ...buttonProps }: TransferButtonProps) {
  const isOnline = useIsOnline();
  return (
    <YStack gap={8}>
      {isOnline ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice tone="neutral" icon="cloud-offline-outline" message={offlineMessage} />
      )}
      <Button {...buttonProps} disabled={!isOnline} />
    </YStack>
  );
}
