import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, TextInput } from "react-native";

import { Sheet } from ".";
import { Input } from "./Input";

import { renderComponent } from "@/test/render";

async function renderOpenSheet() {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet isOpen onClose={onClose} title="Title">
      <Input aria-label="Name" autoFocus />
    </Sheet>,
  );
  return { onClose };
}

test("opening a sheet closes the keyboard of the screen under it", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderOpenSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("an input takes the focus once its sheet is shown, not when it mounts", async () => {
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

  await renderOpenSheet();

  expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", false);
  expect(focusInput).toHaveBeenCalledTimes(1);
});

test("Android's back button closes a sheet", async () => {
  const { onClose } = await renderOpenSheet();

  fireEvent(screen.getByRole("heading"), "requestClose");

  expect(onClose).toHaveBeenCalled();
});
