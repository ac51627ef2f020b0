import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ReportReviewScreen } from "./ReportReviewScreen";

import { invalidateRoutes } from "@/stores/queryClient";
import { buildMessage } from "@/test/builders/listing";
import { buildReport, buildReportCase } from "@/test/builders/moderation";
import { buildPage } from "@/test/builders/page";
import { failWithNetworkError, fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const DECISION_ROUTE = "POST /moderation/reports/{id}/decision";
const LISTING_CASE = buildReportCase();
const USER_CASE = buildReportCase({
  id: "report-2",
  listing: null,
  reports: [buildReport({ id: "report-2", threadId: "thread-1", reason: "Il m’insulte." })],
  allowedActions: ["dismiss_reports", "suspend_user"],
});

async function renderQueue(cases = [LISTING_CASE, USER_CASE]) {
  const api = {
    "GET /moderation/reports": buildPage(cases),
    "GET /moderation/reports/report-2/messages": buildPage([buildMessage({ text: "Voleur !" })]),
    [DECISION_ROUTE]: null,
  };
  await renderScreen(ReportReviewScreen, { api });
  await screen.findByText(`1 sur ${cases.length}`);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

async function explainHiding() {
  pressButton("Masquer");
  fireEvent.changeText(await screen.findByLabelText("Motif"), "Reproduction.");
}

test("the queue shows one case at a time", async () => {
  await renderQueue();

  expect(screen.getByText("L’étiquette est trop brillante.")).toBeOnTheScreen();
  expect(screen.queryByText("Il m’insulte.")).toBeNull();
});

test("the next case shows its conversation", async () => {
  await renderQueue();

  pressButton("Suivant");

  expect(await screen.findByText("Voleur !")).toBeOnTheScreen();
});

test("only the decisions that the server allows are offered", async () => {
  await renderQueue([USER_CASE]);

  expect(screen.getByRole("button", { name: "Suspendre" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Masquer" })).toBeNull();
});

test("the sheet of a decision names the member and the listing", async () => {
  await renderQueue();

  pressButton("Suspendre");

  expect(
    await screen.findByText(`${LISTING_CASE.user.displayName} · Super Metroid`),
  ).toBeOnTheScreen();
});

test("a listing's evidence gives the edition that its seller declared", async () => {
  await renderQueue([
    buildReportCase({ listing: { ...LISTING_CASE.listing!, edition: "Collector" } }),
  ]);

  expect(screen.getByText("Collector")).toBeOnTheScreen();
});

test("a decision needs an explanation", async () => {
  await renderQueue();

  pressButton("Masquer");
  pressButton("Confirmer");

  expect(await screen.findByText("Ce champ est requis.")).toBeOnTheScreen();
});

test("a suggested reason is added after the typed one", async () => {
  await renderQueue();
  await explainHiding();

  fireEvent.press(screen.getByText(/Les photos montrent/));

  await waitFor(() =>
    expect(screen.getByLabelText("Motif")).toHaveDisplayValue(
      /^Reproduction\. Les photos montrent/,
    ),
  );
});

test("deciding the last case empties the queue", async () => {
  await renderQueue([LISTING_CASE]);
  await explainHiding();
  fakeApi.reply({ "GET /moderation/reports": buildPage([]) });

  pressButton("Confirmer");

  expect(await screen.findByText("Tout est traité")).toBeOnTheScreen();
});

test("a decision applies to the case it was opened on, even if the queue changed", async () => {
  await renderQueue();
  await explainHiding();
  fakeApi.reply({ "GET /moderation/reports": buildPage([USER_CASE]) });
  await act(() => invalidateRoutes("/moderation"));
  await screen.findByText("1 sur 1");

  pressButton("Confirmer");

  await screen.findByText("Décision enregistrée");
  expect(fakeApi.getRequests(DECISION_ROUTE)).toMatchObject([
    {
      route: "POST /moderation/reports/report-1/decision",
      body: { action: "hide_listing", explanation: "Reproduction." },
    },
  ]);
});

test("a failed decision keeps its explanation", async () => {
  await renderQueue();
  await explainHiding();
  fakeApi.reply({ [DECISION_ROUTE]: failWithNetworkError });

  pressButton("Confirmer");

  await screen.findByText(/Connexion requise/);
  expect(screen.getByLabelText("Motif")).toHaveDisplayValue("Reproduction.");
});
