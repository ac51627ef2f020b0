// Says, above a screen's main button, what is left to answer.
import { Text } from "@/components/ui";

export function FooterHint({ message }: { message: string }) {
  return (
    <Text role="status" variant="secondary" textAlign="center" marginBottom={4}>
      {message}
    </Text>
  );
}
