// The checkout form's values, and their conversion to and from the API's address.
import { z } from "zod";

import type { Address } from "../AddressCard";
import { MAX_LINE_LENGTH } from "../limits";

import { i18n } from "@/locales/i18n";

const line = z.string().trim().max(MAX_LINE_LENGTH);
const replaceEmptyWithNull = (text: string) => text || null;

export const addressSchema = z
  .object({
    name: line.min(1),
    line1: line.min(1),
    line2: line.transform(replaceEmptyWithNull),
    postcode: line.regex(/^[a-z0-9][a-z0-9 -]{1,11}$/i),
    city: line.min(1),
    country: z.string(),
    phone: line.regex(/^(\+?[0-9 .()-]{6,24})?$/).transform(replaceEmptyWithNull),
    relayPoint: line.transform(replaceEmptyWithNull),
  })
  .refine(({ country, postcode }) => country !== "FR" || /^\d{2} ?\d{3}$/.test(postcode), {
    path: ["postcode"],
    error: () => i18n.t("orders.address.invalidFrenchPostcode"),
  });

export type AddressValues = z.input<typeof addressSchema>;

export function buildAddressValues(address: Address | null, country: string): AddressValues {
  return {
    name: address?.name ?? "",
    line1: address?.line1 ?? "",
    line2: address?.line2 ?? "",
    postcode: address?.postcode ?? "",
    city: address?.city ?? "",
    country: address?.country ?? country,
    phone: address?.phone ?? "",
    relayPoint: address?.relayPoint ?? "",
  };
}
