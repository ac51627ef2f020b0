// The signed-in user's profile, for everything rendered inside the signed-in app.
import { createContext, use } from "react";

import type { Profile } from "@/api/types";

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error("useProfile requires a signed-in user");
  return profile;
}
