// All text of the app: `variant` sets the size, `bold` the weight, `numeric` aligns digits.
import { styled, Text as BaseText, type GetProps } from "@tamagui/core";

export const Text = styled(BaseText, {
  color: "$text",
  fontFamily: "$body",
  maxFontSizeMultiplier: 1.6,

  variants: {
    variant: {
      total: { fontFamily: "$bold", fontSize: 36, lineHeight: 44, letterSpacing: -1 },
      title: { fontFamily: "$bold", fontSize: 28, lineHeight: 36, letterSpacing: -0.7 },
      subtitle: { fontFamily: "$bold", fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
      heading: { fontFamily: "$bold", fontSize: 19, lineHeight: 26, letterSpacing: -0.3 },
      body: { fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
      secondary: { fontSize: 13, lineHeight: 18, color: "$textSecondary" },
      caption: { fontSize: 12, lineHeight: 16 },
    },
    bold: { true: { fontFamily: "$bold" } },
    numeric: { true: { fontVariant: ["tabular-nums"] } },
  } as const,

  defaultVariants: { variant: "body" },
});

export type TextProps = GetProps<typeof Text>;
