import { screen } from "@testing-library/react-native";

import { ThreadListScreen } from "./ThreadListScreen";

import { buildMessage, buildThread } from "@/test/builders/listing";
import { buildPage } from "@/test/builders/page";
import { renderScreen } from "@/test/render";

test("shows the unread count of a thread", async () => {
  await renderScreen(ThreadListScreen, {
    api: { "GET /threads": buildPage([buildThread({ unreadCount: 3 })]) },
  });

  expect(await screen.findByRole("button", { name: /^Léa, 3 non lus/ })).toHaveTextContent(/3$/);
});

test("says when the last message is the user's own", async () => {
  const thread = buildThread({ lastMessage: buildMessage({ senderId: "buyer-1" }) });
  await renderScreen(ThreadListScreen, { api: { "GET /threads": buildPage([thread]) } });

  expect(await screen.findByText("Vous : Bonjour !")).toBeOnTheScreen();
});
