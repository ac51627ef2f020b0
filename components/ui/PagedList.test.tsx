import { fireEvent, screen } from "@testing-library/react-native";

import { PagedList, Text } from ".";

import { api } from "@/stores/api";
import { cursorPagingOptions } from "@/stores/queryClient";
import { fakeApi, neverReply, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const ROUTE = "GET /notifications";

function IdList() {
  const query = api.useInfiniteQuery("get", "/notifications", {}, cursorPagingOptions);
  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<Text>Nothing</Text>}
    />
  );
}

test("the next page is requested with the cursor of the previous one", async () => {
  const pages = {
    start: { items: [{ id: "first" }], nextCursor: "end" },
    end: { items: [{ id: "second" }], nextCursor: null },
  };
  await renderScreen(IdList, {
    api: { [ROUTE]: ({ query }) => (query.cursor === "end" ? pages.end : pages.start) },
  });

  fireEvent(await screen.findByText("first"), "endReached");

  expect(await screen.findByText("second")).toBeOnTheScreen();
});

test("a skeleton shows while the first page loads", async () => {
  await renderScreen(IdList, { api: { [ROUTE]: neverReply } });

  expect(screen.getByRole("progressbar", { name: "Chargement…" })).toBeOnTheScreen();
});

test("a failed first page can be retried", async () => {
  await renderScreen(IdList, { api: { [ROUTE]: replyWithError(500, "server_error") } });
  const retryButton = await screen.findByRole("button", { name: "Réessayer" });
  fakeApi.reply({ [ROUTE]: { items: [], nextCursor: null } });

  fireEvent.press(retryButton);

  expect(await screen.findByText("Nothing")).toBeOnTheScreen();
});

test("offline, the list asks for a connection", async () => {
  await renderScreen(IdList, { isOnline: false });

  expect(screen.getByText("Connexion requise")).toBeOnTheScreen();
});
