// Simulates the phone's largest text setting, which a browser does not have.
import type { Page } from "@playwright/test";

import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE } from "@/constants/limits";

// Tab labels and count badges are the only smaller text, and they have a lower scale limit.
const MIN_SCALED_FONT_SIZE = 12;
const MIN_TITLE_FONT_SIZE = 24;

/** Makes the app choose its layouts for large text. */
async function reportFontScale(page: Page) {
  await page.evaluate(async (fontScale) => {
    Object.assign(globalThis.vitrineDevOverrides!, { fontScale });
    dispatchEvent(new Event("resize"));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, MAX_FONT_SCALE);
}

/** Scales the text that is on the page. Icons and initials are `aria-hidden` and keep their size. */
export async function enlargeText(page: Page) {
  await reportFontScale(page);
  await page.evaluate(
    ({ bodyScale, titleScale, minFontSize, minTitleFontSize }) => {
      const hasOwnText = (element: HTMLElement) =>
        element.matches("input, textarea") ||
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
      const measurements = [...document.querySelectorAll<HTMLElement>("body *:not(svg *)")]
        .filter((element) => hasOwnText(element) && !element.closest("[aria-hidden=true]"))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });
      for (const { element, fontSize, lineHeight } of measurements) {
        if (fontSize < minFontSize) continue;
        const isTitle = fontSize >= minTitleFontSize || element.ariaLevel === "1";
        const scale = isTitle ? titleScale : bodyScale;
        element.style.fontSize = `${fontSize * scale}px`;
        element.style.lineHeight = `${lineHeight * scale}px`;
      }
    },
    {
      bodyScale: MAX_FONT_SCALE,
      titleScale: MAX_TITLE_FONT_SCALE,
      minFontSize: MIN_SCALED_FONT_SIZE,
      minTitleFontSize: MIN_TITLE_FONT_SIZE,
    },
  );
}
