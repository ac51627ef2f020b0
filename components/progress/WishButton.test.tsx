import { act, fireEvent, screen } from "@testing-library/react-native";
import { create } from "zustand";

import { WishButton } from "./WishButton";

import { renderComponent } from "@/test/render";

const useIsMounted = create(() => true);

function RemovableWishButton() {
  const resolveAtOnce = () => Promise.resolve();
  const isMounted = useIsMounted();
  return (
    isMounted && <WishButton wish={undefined} onSave={resolveAtOnce} onRemove={resolveAtOnce} />
  );
}

test("the toast that opens the criteria closes when the button unmounts", async () => {
  await renderComponent(<RemovableWishButton />);
  fireEvent.press(screen.getByLabelText("Ajouter à mes envies"));
  await screen.findByText("Fixer un prix");

  act(() => useIsMounted.setState(false));

  expect(screen.queryByText("Fixer un prix")).toBeNull();
});
