import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ListingFormScreen } from "./ListingFormScreen";

import { buildListing, buildListingDraft } from "@/test/builders/listing";
import { failWithNetworkError, fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

function renderDraft(draft = buildListingDraft()) {
  return renderScreen(ListingFormScreen, {
    params: { copyId: "copy-1" },
    api: {
      "GET /copies/{id}/listing-draft": draft,
      "GET /marketplace/proceeds": { total: 5000, processingCost: 100, sellerProceeds: 4900 },
      "POST /listings": buildListing(),
    },
  });
}

async function pressPublish() {
  fireEvent.press(await screen.findByRole("button", { name: "Publier l’annonce" }));
}

test("publishes the prefilled draft with one press", async () => {
  const { navigations } = await renderDraft();

  await pressPublish();

  await waitFor(() =>
    expect(navigations).toEqual([{ name: "ListingDetail", params: { listingId: "listing-1" } }]),
  );
  expect(fakeApi.getRequests("POST /listings")[0]?.body).toEqual({
    copyId: "copy-1",
    price: 4500,
    shippingCost: 500,
    description: "",
    photoUrls: ["/media/front.jpg", "/media/back.jpg"],
  });
});

test("shows what the seller will receive", async () => {
  await renderDraft();

  expect(await screen.findByText("49,00 €")).toBeOnTheScreen();
});

test("without a payout account, offers its setup instead of publishing", async () => {
  const { navigations } = await renderDraft(
    buildListingDraft({ blockers: ["payout_setup_required"] }),
  );

  fireEvent.press(await screen.findByRole("button", { name: "Configurer mes versements" }));

  expect(navigations).toEqual([{ name: "PayoutSetup" }]);
  expect(screen.queryByText("Publier l’annonce")).not.toBeOnTheScreen();
});

test("with an unverified address, publishing is disabled", async () => {
  await renderDraft(buildListingDraft({ blockers: ["email_not_verified"] }));

  expect(await screen.findByText("Confirmez votre adresse e-mail")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Publier l’annonce" })).toBeDisabled();
});

describe("with a hidden listing of the game", () => {
  function renderBlockedDraft(blocksUntil: string | null) {
    const hiddenListing = { id: "listing-2", blocksUntil };
    return renderDraft(buildListingDraft({ blockers: ["listing_hidden"], hiddenListing }));
  }

  test("publishing is disabled", async () => {
    await renderBlockedDraft(null);

    expect(await screen.findByRole("button", { name: "Publier l’annonce" })).toBeDisabled();
  });

  test("says when the copy can be sold", async () => {
    await renderBlockedDraft("2027-02-10T12:00:00Z");

    expect(await screen.findByText(/à partir du 10 février/)).toBeOnTheScreen();
  });

  test("links to the hidden listing", async () => {
    const { navigations } = await renderBlockedDraft(null);

    fireEvent.press(await screen.findByRole("link", { name: "Voir l’annonce" }));

    expect(navigations).toEqual([{ name: "ListingDetail", params: { listingId: "listing-2" } }]);
  });
});

test("prefills the description of the copy's withdrawn listing", async () => {
  await renderDraft(buildListingDraft({ description: "Coin abîmé" }));

  expect(await screen.findByDisplayValue("Coin abîmé")).toBeOnTheScreen();
});

test("says when the market is not open", async () => {
  await renderDraft(buildListingDraft({ blockers: ["marketplace_closed"] }));

  expect(await screen.findByText("Le Marché n’est pas encore ouvert")).toBeOnTheScreen();
});

test("requires a photo", async () => {
  await renderDraft(buildListingDraft({ photoUrls: [] }));

  await pressPublish();

  // Beside the photos and in a toast.
  await waitFor(() => expect(screen.getAllByText(/Ajoutez au moins une photo/)).toHaveLength(2));
  expect(fakeApi.getRequests("POST /listings")).toEqual([]);
});

test("refuses a price below 1 €", async () => {
  await renderDraft();

  fireEvent.changeText(await screen.findByLabelText("Prix"), "0,99");
  await pressPublish();

  expect(await screen.findByText("1 € minimum.")).toBeOnTheScreen();
});

test("keeps the typed description when publishing fails", async () => {
  await renderDraft();
  fakeApi.reply({ "POST /listings": failWithNetworkError });

  fireEvent.changeText(await screen.findByLabelText("Description"), "Coin abîmé");
  await pressPublish();

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Coin abîmé")).toBeOnTheScreen();
});

test("saves the new price of an existing listing", async () => {
  await renderScreen(ListingFormScreen, {
    params: { listingId: "listing-1" },
    api: { "GET /listings/{id}": buildListing(), "PATCH /listings/{id}": buildListing() },
  });

  fireEvent.changeText(await screen.findByLabelText("Prix"), "25");
  fireEvent.press(screen.getByRole("button", { name: "Enregistrer" }));

  await screen.findByText("Annonce mise à jour");
  expect(fakeApi.getRequests("PATCH /listings/listing-1")[0]?.body).toMatchObject({ price: 2500 });
});
