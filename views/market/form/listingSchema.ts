// The rules of the listing form's fields.
import { z } from "zod";

import { MAX_DESCRIPTION_LENGTH, MAX_PRICE, MAX_SHIPPING_COST, MIN_PRICE } from "../limits";

import { buildMoneySchema } from "@/locales/validation";

export const amountsSchema = z.object({
  price: buildMoneySchema(MIN_PRICE, MAX_PRICE),
  shippingCost: buildMoneySchema(0, MAX_SHIPPING_COST),
});

export const listingSchema = amountsSchema.extend({
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
});

export type ListingFields = z.infer<typeof listingSchema>;
