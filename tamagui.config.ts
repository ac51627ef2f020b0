// The design tokens of LOOK.md: colours for light and dark, type sizes, spacing and radii.
import { createFont, createTamagui } from "@tamagui/core";

const lightPalette = {
  page: "#F2F2F2",
  surface: "#FFFFFF",
  text: "#171717",
  textSecondary: "#5C5C5C",
  field: "#E8E8E8",
  tile: "#F2F2F2",
  primary: "#FFCCA7",
  primaryOnCream: "#FFCCA7",
  accent: "#D45500",
  link: "#9C3F00",
  orangeTint: "#FFE8D7",
  greenTint: "#DDF3E4",
  blueTint: "#E1F0FF",
  redTint: "#FFE5E5",
  purpleTint: "#EDE9F8",
  gain: "#146C45",
  loss: "#B3242A",
  cream: "#FFEDBE",
  peach: "#FFDBB2",
  track: "rgba(0, 0, 0, 0.08)",
  scrim: "rgba(0, 0, 0, 0.5)",
  white: "#FFFFFF",
  black: "#000000",
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  ...lightPalette,
  page: "#010101",
  surface: "#151515",
  text: "#FFFFFF",
  textSecondary: "#A0A0A0",
  field: "#282828",
  tile: "#212121",
  primary: "#5F2A06",
  primaryOnCream: "#943E00",
  accent: "#F76808",
  link: "#FF8B3E",
  orangeTint: "#441F04",
  greenTint: "#113123",
  blueTint: "#102A4C",
  redTint: "#481A1D",
  purpleTint: "#2A2146",
  gain: "#4CC38A",
  loss: "#FF6369",
  cream: "#441F04",
  peach: "#441F04",
  track: "rgba(255, 255, 255, 0.14)",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const palettes = { light: lightPalette, dark: darkPalette };
export const fontFamilies = { medium: "InterMedium", bold: "InterBold" };

export const PAGE_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const NARROW_WINDOW_WIDTH = 360;
export const TRANSITION_DURATION_MS = 160;

const fontSizes = { true: 15 };

export const tamaguiConfig = createTamagui({
  themes: palettes,
  fonts: {
    body: createFont({ family: fontFamilies.medium, size: fontSizes }),
    bold: createFont({ family: fontFamilies.bold, size: fontSizes }),
  },
  // A token must not share its name with a colour, which would take precedence.
  tokens: {
    space: { true: CARD_GAP, gutter: PAGE_MARGIN, card: CARD_GAP },
    size: { true: MIN_TOUCH_SIZE, touch: MIN_TOUCH_SIZE, control: 48 },
    radius: { cover: 4, tag: 6, control: 12, button: 14, card: 16, sheet: 24, round: 999 },
    zIndex: { true: 0 },
  },
  settings: {
    defaultFont: "body",
    styleCompat: "react-native",
    defaultPosition: "relative",
    disableSSR: true,
  },
});

type VitrineConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface TamaguiCustomConfig extends VitrineConfig {}
}
