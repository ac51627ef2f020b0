import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { PayoutSetupScreen } from "./PayoutSetupScreen";

import { finishReauthentication, useReauthenticationStore } from "@/stores/reauthentication";
import { TERMS } from "@/test/builders/order";
import { fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const IBAN = "FR76 3000 6000 0112 3456 7890 189";
const NO_ACCOUNT = { status: "none", holderName: null, ibanLast4: null };
const ACCOUNT = { status: "active", holderName: "Léa Marchand", ibanLast4: "0189" };

function renderPayouts(api: Replies) {
  return renderScreen(PayoutSetupScreen, {
    api: { "GET /marketplace/terms": TERMS, "GET /me/payout-account": NO_ACCOUNT, ...api },
  });
}

async function submitAccount() {
  fireEvent.changeText(await screen.findByLabelText("Titulaire du compte"), "Léa Marchand");
  fireEvent.changeText(screen.getByLabelText("IBAN"), IBAN);
  fireEvent.press(screen.getByRole("button", { name: "Enregistrer" }));
}

test("a saved account shows only the end of its IBAN", async () => {
  await renderPayouts({ "GET /me/payout-account": ACCOUNT });

  expect(await screen.findByText("•••• •••• 0189")).toBeOnTheScreen();
});

test("the screen states the processing cost", async () => {
  await renderPayouts({});

  expect(await screen.findByText(/1,5.% \+ 0,25.€/)).toBeOnTheScreen();
});

test("an invalid IBAN is explained and stays in the form", async () => {
  await renderPayouts({ "PUT /me/payout-account": replyWithError(422, "invalid_iban") });

  await submitAccount();

  expect(await screen.findByText(/Cet IBAN n’est pas valide/)).toBeOnTheScreen();
  expect(screen.getByLabelText("IBAN")).toHaveDisplayValue(IBAN);
});

test("the account is saved once the user has authenticated again", async () => {
  await renderPayouts({
    "PUT /me/payout-account": replyWithError(403, "reauthentication_required"),
  });
  await submitAccount();
  await waitFor(() => expect(useReauthenticationStore.getState().resolve).not.toBeNull());

  fakeApi.reply({ "PUT /me/payout-account": ACCOUNT });
  act(() => finishReauthentication(true));

  expect(await screen.findByText("Compte bancaire enregistré")).toBeOnTheScreen();
});
