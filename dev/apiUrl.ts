// Finds the development API on the computer that serves the bundle, which a phone can reach too.
import Constants from "expo-constants";
import { Platform } from "react-native";

import { devOverrides } from "./overrides";

const API_PORT = 8000;

export function getDevApiUrl(): string {
  const bundlerHost = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundlerHost ?? "localhost"}`);
  return devOverrides.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}
