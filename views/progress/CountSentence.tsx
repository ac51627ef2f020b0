// A sentence whose counts are coloured by the <orange> and <green> tags of its translation.
import { Trans } from "react-i18next";

import { Text } from "@/components/ui";

const TAGS = { orange: <Text bold color="$link" />, green: <Text bold color="$gain" /> };

/** `text` is already translated. It holds only counts and amounts, never a user's text. */
export function CountSentence({ text }: { text: string }) {
  return <Trans parent={Text} defaults={text} components={TAGS} />;
}
