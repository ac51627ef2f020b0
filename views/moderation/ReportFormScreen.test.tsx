import { fireEvent, screen } from "@testing-library/react-native";

import { ReportFormScreen } from "./ReportFormScreen";

import { buildReport } from "@/test/builders/moderation";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const TARGET = { targetType: "user", targetId: "user-2", threadId: "thread-1" };

async function submitReport(category: string, reply: object = buildReport()) {
  await renderScreen(ReportFormScreen, { params: TARGET, api: { "POST /reports": reply } });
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
