import { fireEvent, screen } from "@testing-library/react-native";

import { ReportFormScreen } from "./ReportFormScreen";

import { buildListing } from "@/test/builders/listing";
import { buildReport, CREATED_AT } from "@/test/builders/moderation";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const TARGET = { targetType: "user", targetId: "user-2", threadId: "thread-1" };
const KEVIN = { id: "user-2", displayName: "Kévin", createdAt: CREATED_AT, isBlocked: false };

async function submitReport(category: string, reply: object = buildReport()) {
  const api = { "POST /reports": reply, "GET /users/{id}": KEVIN };
  await renderScreen(ReportFormScreen, { params: TARGET, api });
  fireEvent.press(screen.getByText(category));
  fireEvent.press(screen.getByRole("button", { name: "Envoyer le signalement" }));
}

test("a report carries its category and its conversation", async () => {
  await submitReport("Arnaque");

  await screen.findByText("Merci, c’est signalé");
  expect(fakeApi.getRequests("POST /reports")[0]?.body).toEqual({
    ...TARGET,
    category: "scam",
    reason: "",
  });
});

test("the last category needs details", async () => {
  await submitReport("Autre chose");

  expect(await screen.findByText("Ce champ est requis.")).toBeOnTheScreen();
});

test("a second report of one target says that the first one stands", async () => {
  await submitReport("Arnaque", replyWithError(409, "already_reported"));

  expect(await screen.findByText("Vous l’avez déjà signalé")).toBeOnTheScreen();
});

test("the form shows the listing that it reports", async () => {
  await renderScreen(ReportFormScreen, {
    params: { targetType: "listing", targetId: "listing-1" },
    api: { "GET /listings/{id}": buildListing() },
  });

  expect(await screen.findByText("Super Metroid")).toBeOnTheScreen();
});

test("a reported user can then be blocked", async () => {
  await submitReport("Arnaque");
  fakeApi.reply({ "PUT /me/blocks/user-2": null });

  fireEvent.press(await screen.findByText("Bloquer Kévin"));
  fireEvent.press(await screen.findByRole("button", { name: "Bloquer" }));

  expect(await screen.findByText("Vous avez bloqué Kévin")).toBeOnTheScreen();
});
