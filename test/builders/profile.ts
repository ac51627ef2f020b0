// A signed-in user. Each call gives a new id, and so an empty account storage.
import { randomUUID } from "node:crypto";

import type { Profile } from "@/api/types";

export const TOKENS = { accessToken: "access-1", refreshToken: "refresh-1" };

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    displayName: "Camille",
    country: "FR",
    level: 1,
    xp: 0,
    ratingAvg: 0,
    ratingCount: 0,
    payoutStatus: "none",
    role: "user",
    createdAt: "2026-01-04T12:00:00Z",
    email: "camille@example.com",
    emailVerified: true,
    language: "fr",
    hasPassword: true,
    mutedMailCategories: [],
    suspendedAt: null,
    suspensionReason: null,
    ...overrides,
  };
}
