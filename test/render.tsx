// Renders one screen inside the real providers, with a fake device and the fake API.
import { NavigationContainer, type NavigationAction } from "@react-navigation/native";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanupAsync, configure, render } from "@testing-library/react-native";
import type { ComponentType, ReactElement, ReactNode } from "react";

import { buildProfile, TOKENS } from "./builders/profile";
import { fakeApi, type Replies } from "./fakeApi";
import { createFakeDevice } from "./fakeDevice";
import { InstantStack as Stack } from "./InstantStack";

import type { Profile } from "@/api/types";
import { Providers } from "@/app/Providers";
import { useConfirmationStore } from "@/stores/confirmation";
import { ProfileContext } from "@/stores/profile";
import { queryClient } from "@/stores/queryClient";
import { endSession, restoreSession, startSession, useSessionStore } from "@/stores/session";
import { hideToast } from "@/stores/toast";

// The first render of a screen can outlast the default second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

interface RenderOptions {
  params?: object;
  api?: Replies;
  /** Overrides of the signed-in user's profile, or null to render signed out. */
  profile?: Partial<Profile> | null;
  device?: ReturnType<typeof createFakeDevice>;
  isOnline?: boolean;
}

// No retry delay, and no garbage collection timer to keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// TanStack Query notifies components from a timer, which no `act` of a test encloses.
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  await cleanupAsync();
  hideToast();
  useConfirmationStore.setState({ confirmation: null, resolve: null });
  await endSession();
});

/** Like `RootNavigator`, it unmounts a signed-in screen at sign-out. */
function SessionProfile({ needsUser, children }: { needsUser: boolean; children: ReactNode }) {
  const profile = useSessionStore((session) => session.profile);
  if (needsUser && !profile) return null;
  return <ProfileContext value={profile}>{children}</ProfileContext>;
}

/** `navigations` lists where the screen tried to go: `{ name, params }`, or `{ name: "back" }`. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  options: RenderOptions = {},
) {
  const { params, api = {}, profile = {}, device = createFakeDevice(), isOnline = true } = options;
  const navigations: { name: string; params?: object }[] = [];
  const recordNavigation = ({ payload }: NavigationAction) => {
    const { name = "back", params } = (payload ?? {}) as { name?: string; params?: object };
    navigations.push({ name, params });
  };

  fakeApi.reply(api);
  onlineManager.setOnline(isOnline);
  await restoreSession(device.tokenStorage);
  if (profile) await startSession(TOKENS, buildProfile(profile));

  render(
    <Providers device={device}>
      <NavigationContainer onUnhandledAction={recordNavigation}>
        <SessionProfile needsUser={profile !== null}>
          <Stack.Navigator>
            <Stack.Screen
              name="Subject"
              component={component as ComponentType}
              initialParams={params}
            />
          </Stack.Navigator>
        </SessionProfile>
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => {});
  return { device, navigations };
}

export function renderComponent(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}
