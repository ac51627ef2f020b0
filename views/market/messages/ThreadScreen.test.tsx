import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ThreadScreen } from "./ThreadScreen";

import { invalidateRoutes } from "@/stores/queryClient";
import { buildMessage, buildThread } from "@/test/builders/listing";
import { buildPage } from "@/test/builders/page";
import { failWithNetworkError, fakeApi, type RecordedRequest } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

async function renderThread(thread = buildThread(), profile = {}) {
  const result = await renderScreen(ThreadScreen, {
    params: { threadId: thread.id },
    profile,
    api: {
      "GET /threads/{id}": thread,
      "GET /messages": buildPage([buildMessage()]),
      "POST /messages": failWithNetworkError,
      "POST /threads/{id}/read": null,
    },
  });
  await screen.findByText("Bonjour !");
  return result;
}

function sendMessage() {
  fireEvent.changeText(screen.getByLabelText("Votre message"), "Toujours dispo ?");
  fireEvent.press(screen.getByRole("button", { name: "Envoyer" }));
}

async function sendFailingMessage() {
  sendMessage();
  await screen.findByText("Non envoyé");
}

function getSentIds() {
  return fakeApi.getRequests("POST /messages").map(({ body }) => (body as { id: string }).id);
}

test("marks an unread thread read up to its newest message", async () => {
  await renderThread(buildThread({ unreadCount: 1 }));

  await waitFor(() =>
    expect(fakeApi.getRequests("POST /threads/thread-1/read")[0]?.body).toEqual({
      messageId: "message-1",
    }),
  );
});

test("names a message's sender for screen readers", async () => {
  const thread = buildThread();
  await renderThread(thread);

  expect(screen.getByLabelText(`${thread.peer.displayName} : Bonjour !`)).toBeOnTheScreen();
});

test("retries a failed message under the same id", async () => {
  await renderThread();
  await sendFailingMessage();

  fireEvent.press(screen.getByText("Réessayer"));

  await waitFor(() => expect(getSentIds()).toHaveLength(2));
  expect(new Set(getSentIds()).size).toBe(1);
});

test("keeps a failed message after the app restarts", async () => {
  const profile = { id: "restarting-user" };
  await renderThread(buildThread(), profile);
  await sendFailingMessage();
  screen.unmount();

  await renderThread(buildThread(), profile);

  expect(screen.getByText("Toujours dispo ?")).toBeOnTheScreen();
});

test("keeps a draft after leaving the thread", async () => {
  const profile = { id: "drafting-user" };
  await renderThread(buildThread(), profile);
  fireEvent.changeText(screen.getByLabelText("Votre message"), "Je réfléchis");
  screen.unmount();

  await renderThread(buildThread(), profile);

  expect(screen.getByDisplayValue("Je réfléchis")).toBeOnTheScreen();
});

test("shows a message once when it was stored despite the failure", async () => {
  await renderThread();
  await sendFailingMessage();
  const storedMessage = buildMessage({ id: getSentIds()[0], text: "Toujours dispo ?" });
  fakeApi.reply({ "GET /messages": buildPage([storedMessage]) });

  void invalidateRoutes("/messages");

  await waitFor(() => expect(screen.queryByText("Non envoyé")).not.toBeOnTheScreen());
  expect(screen.getAllByText("Toujours dispo ?")).toHaveLength(1);
});

test("keeps a sent message on screen when the refetch fails", async () => {
  await renderThread();
  fakeApi.reply({
    "POST /messages": ({ body }: RecordedRequest) => buildMessage(body as object),
    "GET /messages": failWithNetworkError,
  });

  sendMessage();

  await waitFor(() => expect(fakeApi.getRequests("GET /messages")).toHaveLength(2));
  await waitFor(() => expect(screen.queryByText("Envoi…")).not.toBeOnTheScreen());
  expect(screen.getByText("Toujours dispo ?")).toBeOnTheScreen();
});

test("shows one time under consecutive messages of one sender", async () => {
  const messages = [buildMessage({ id: "message-2", text: "Il est à vous." }), buildMessage()];
  await renderScreen(ThreadScreen, {
    params: { threadId: "thread-1" },
    api: { "GET /threads/{id}": buildThread(), "GET /messages": buildPage(messages) },
  });

  expect(await screen.findAllByText(/^\d\d:\d\d$/)).toHaveLength(1);
});

test("the buyer starts the checkout from the thread", async () => {
  const { navigations } = await renderThread();

  fireEvent.press(screen.getByRole("button", { name: "Acheter" }));

  expect(navigations).toEqual([{ name: "Checkout", params: { listingId: "listing-1" } }]);
});

test("the seller has no Buy button", async () => {
  await renderThread(buildThread({ peer: { id: "buyer-1", displayName: "Malik" } }));

  expect(screen.queryByRole("button", { name: "Acheter" })).not.toBeOnTheScreen();
});

test("tells a suspended user that they cannot write", async () => {
  await renderThread(buildThread(), { suspendedAt: "2027-01-04T10:00:00Z" });

  expect(screen.getByText(/Votre compte est suspendu/)).toBeOnTheScreen();
});

test("has no message field while a party blocks the other", async () => {
  await renderThread(buildThread({ canSend: false }));

  expect(screen.queryByLabelText("Votre message")).not.toBeOnTheScreen();
});

test("opens a new thread from a listing", async () => {
  await renderScreen(ThreadScreen, {
    params: { listingId: "listing-1" },
    api: { "POST /threads": buildThread({ lastMessage: null }), "GET /messages": buildPage([]) },
  });

  expect(await screen.findByText("Écrivez à Léa")).toBeOnTheScreen();
});
