import { screen } from "@testing-library/react-native";

import { PriceTiles } from "./PriceTiles";

import { createFakeDevice } from "@/test/fakeDevice";
import { renderComponent } from "@/test/render";

test.each([
  [1, "column"],
  [1.6, "row"],
])(
  "at a font scale of %s, a tile lays out its label and price in a %s",
  async (scale, expected) => {
    const device = createFakeDevice();
    device.accessibility.getFontScale.mockReturnValue(scale);

    await renderComponent(<PriceTiles prices={{ cib: 18900 }} onSelect={jest.fn()} />, { device });

    expect(screen.getByRole("radio", { name: /Complet/ })).toHaveStyle({ flexDirection: expected });
  },
);
