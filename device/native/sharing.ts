// The system share sheet and the clipboard.
import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "../types";

export const sharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async shareLink({ title, url }) {
    // Android ignores the `url` field, so the link travels in the message.
    await Share.share({ title, message: `${title} ${url}` });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
