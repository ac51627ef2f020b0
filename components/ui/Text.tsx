// All text of the app: `variant` sets the size, `bold` the weight, `numeric` aligns digits.
import { Text as BaseText, type TextProps as BaseTextProps } from "@tamagui/core";

import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE } from "@/constants/limits";

const TITLE_STYLE = { fontFamily: "$bold", maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE } as const;

const VARIANTS = {
  total: { ...TITLE_STYLE, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  title: { ...TITLE_STYLE, fontSize: 28, lineHeight: 36, letterSpacing: -0.7 },
  subtitle: { ...TITLE_STYLE, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: "$bold", fontSize: 19, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  secondary: { fontSize: 13, lineHeight: 18, color: "$textSecondary" },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

const BOLD_STYLE: BaseTextProps = { fontFamily: "$bold" };
const NUMERIC_STYLE: BaseTextProps = { fontVariant: ["tabular-nums"] };

export interface TextProps extends BaseTextProps {
  variant?: keyof typeof VARIANTS;
  bold?: boolean;
  numeric?: boolean;
}

export function Text({ variant = "body", bold, numeric, ...textProps }: TextProps) {
  return (
    <BaseText
      color="$text"
      fontFamily="$body"
      textAlign="left"
      aria-level={textProps.role === "heading" ? 2 : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...VARIANTS[variant]}
      {...(bold && BOLD_STYLE)}
      {...(numeric && NUMERIC_STYLE)}
      {...textProps}
    />
  );
}
