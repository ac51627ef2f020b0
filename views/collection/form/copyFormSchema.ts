// The values of the copy form, and their limits.
import { z } from "zod";

import { CONDITIONS } from "@/constants/conditions";
import { REGIONS } from "@/constants/regions";
import { i18n } from "@/locales/i18n";
import { buildMoneySchema } from "@/locales/validation";
import type { CopyEdit } from "@/sync/collectionSync";
import type { CopyFields, CopyPhoto, Game, OwnedCopy } from "@/sync/types";

export const MAX_PHOTO_COUNT = 4;
export const MAX_NOTE_LENGTH = 500;
export const MAX_EDITION_LENGTH = 60;
export const WEAR_GRADES = ["mint", "very_good", "good", "fair", "poor"] as const;

const MAX_AMOUNT = 100_000_000;
const EARLIEST_PURCHASE_DATE = "1970-01-01";

export const copyFormSchema = z.object({
  game: z.custom<Game>(),
  photos: z.custom<CopyPhoto[]>(),
  condition: z.enum(CONDITIONS),
  hasBox: z.boolean(),
  hasManual: z.boolean(),
  hasMedia: z.boolean(),
  region: z.enum(REGIONS),
  wearGrade: z.enum(WEAR_GRADES).nullable(),
  edition: z.string().trim().max(MAX_EDITION_LENGTH),
  purchasePrice: buildMoneySchema(0, MAX_AMOUNT).nullable(),
  purchaseDate: z
    .string()
    .refine((date) => date >= EARLIEST_PURCHASE_DATE, {
      error: () => i18n.t("collection.form.purchaseDateTooOld"),
    })
    .nullable(),
  ownEstimate: buildMoneySchema(0, MAX_AMOUNT).nullable(),
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});

export type CopyFormValues = z.infer<typeof copyFormSchema>;

/** Parsing drops whatever `fields` has beyond the form's values, as a stored copy does. */
export function buildFormValues(game: Game, fields: CopyFields, photos: CopyPhoto[]) {
  return copyFormSchema.parse({ ...fields, edition: fields.edition ?? "", game, photos });
}

export function buildEditValues(copy: OwnedCopy): CopyFormValues {
  const photos = copy.queuedAdd?.photos ?? copy.photoUrls.map((url) => ({ url }));
  return buildFormValues(copy.game, copy, photos);
}

export function toCopyEdit({ game, photos, edition, ...fields }: CopyFormValues): CopyEdit {
  return { game, photos, fields: { ...fields, edition: edition || null } };
}
