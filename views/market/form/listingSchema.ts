// The rules of the listing form's fields.
import { z } from "zod";

import { MAX_DESCRIPTION_LENGTH, MAX_SHIPPING_COST } from "../limits";

import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from "@/constants/limits";
import { buildMoneySchema } from "@/locales/validation";

export const amountsSchema = z.object({
  price: buildMoneySchema(MIN_PRICE_CENTS, MAX_PRICE_CENTS),
  shippingCost: buildMoneySchema(0, MAX_SHIPPING_COST),
});

export const listingSchema = amountsSchema.extend({
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
});

export type ListingFields = z.infer<typeof listingSchema>;
