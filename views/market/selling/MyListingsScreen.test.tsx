import { fireEvent, screen } from "@testing-library/react-native";

import { MyListingsScreen } from "./MyListingsScreen";

import { buildListing } from "@/test/builders/listing";
import { buildPage } from "@/test/builders/page";
import type { RecordedRequest } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

test("each tab lists the listings of its status", async () => {
  const replyWithListings = ({ query }: RecordedRequest) =>
    buildPage(query.status === "sold" ? [buildListing({ status: "sold" })] : []);
  await renderScreen(MyListingsScreen, { api: { "GET /me/listings": replyWithListings } });
  await screen.findByText("Aucune annonce en cours");

  fireEvent.press(screen.getByRole("radio", { name: "Vendues" }));

  expect(await screen.findByText("Vendu")).toBeOnTheScreen();
});
