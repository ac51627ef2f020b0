// One-tap sign-in with the demo accounts, shown while signed out.
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logins from "./logins.json";
import { devOverrides } from "./overrides";

import { Button, useColors } from "@/components/ui";
import { useSignIn } from "@/hooks/accounts/useAuthentication";
import { useSessionStore } from "@/stores/session";
import { showErrorToast } from "@/stores/toast";

export function DemoLogins() {
  const isSignedOut = useSessionStore((session) => session.status === "signedOut");
  const { bottom } = useSafeAreaInsets();
  const { page } = useColors();
  const signIn = useSignIn();
  if (!isSignedOut || devOverrides.hidesDevControls) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { backgroundColor: page }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + 8 }]}
    >
      {logins.map(({ label, email, password }) => (
        <Button
          key={email}
          label={label}
          icon="flask-outline"
          size="small"
          backgroundColor="$blueTint"
          onPress={() => signIn.mutate({ email, password }, { onError: showErrorToast })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0 },
  content: { gap: 8, padding: 8 },
});
