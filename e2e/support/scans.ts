// The dev server's sample barcodes, and its sample photos as the stand-in camera sees them.
import type { Page } from "@playwright/test";

import { API_URL } from "./environment";

interface Samples {
  barcodes: { label: string; code: string }[];
  photos: { label: string; url: string }[];
}

async function fetchSamples(): Promise<Samples> {
  return (await fetch(`${API_URL}/dev/samples`)).json();
}

export async function getSampleBarcode(label: string) {
  return (await fetchSamples()).barcodes.find((sample) => sample.label === label)!.code;
}

export async function showSamplePhoto(page: Page, label: string) {
  const { url } = (await fetchSamples()).photos.find((sample) => sample.label === label)!;
  await page.getByTestId("camera").waitFor({ state: "attached" });
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent("dev-photo", { detail })),
    API_URL + url,
  );
}
