import { act } from "@testing-library/react-native";

import { ErrorNotice, Notice } from ".";
import { ErrorState } from "./ErrorState";

import { ApiError } from "@/api/errors";
import { showToast } from "@/stores/toast";
import { renderComponent } from "@/test/render";

const TIMEOUT = new ApiError("timeout", null, "No response within 15000 ms");
const TIMEOUT_MESSAGE = "Le serveur met trop de temps à répondre. Réessayez.";

test.each([
  ["save", <ErrorNotice key="notice" error={TIMEOUT} />],
  ["load", <ErrorState key="state" error={TIMEOUT} onRetry={jest.fn()} />],
])("a failed %s is announced", async (_, element) => {
  const { device } = await renderComponent(element);

  expect(device.accessibility.announceMessage.mock.calls).toEqual([[TIMEOUT_MESSAGE]]);
});

test("an informative notice is not announced", async () => {
  const { device } = await renderComponent(<Notice message="Information" />);

  expect(device.accessibility.announceMessage).not.toHaveBeenCalled();
});

test("a toast is announced", async () => {
  const { device } = await renderComponent(<></>);

  act(() => showToast("Enregistré"));

  expect(device.accessibility.announceMessage).toHaveBeenCalledWith("Enregistré");
});
