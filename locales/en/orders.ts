// English text of the orders screens.
import type { orders as french } from "../fr/orders";
import type { Translation } from "../types";

export const orders: Translation<typeof french> = {
  errors: {},
};
