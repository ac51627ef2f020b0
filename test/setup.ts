// Gives each test a French, online app whose requests reach the fake API.
// The library's own cleanup lets timers fire outside `act` before it unmounts: ./render replaces it.
import "@testing-library/react-native/dont-cleanup-after-each";

import { onlineManager } from "@tanstack/react-query";

import { API_URL, fakeApi } from "./fakeApi";

import { setApiUrl } from "@/api/address";
import { i18n } from "@/locales/i18n";

beforeEach(async () => {
  fakeApi.reset();
  globalThis.fetch = fakeApi.fetch as typeof fetch;
  setApiUrl(API_URL);
  onlineManager.setOnline(true);
  await i18n.changeLanguage("fr");
});

afterAll(() => fakeApi.rejectPendingRequests());
