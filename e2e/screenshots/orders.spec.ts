import { createUser, readData, type TestUser } from "../support";
import { createSeller, publishListing } from "../support/listings";
import { reserveListing, submitPaymentPage } from "../support/orders";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

import type { Schemas } from "@/api/types";
import type { PartyRole } from "@/constants/routes/orders";

type OrderStatus = Schemas["OrderStatus"];

const STATUSES: OrderStatus[] = ["paid", "completed", "disputed", "cancelled", "refunded"];

function buildOrderPath(role: PartyRole, status: OrderStatus) {
  return async ({ api }: TestUser) => {
    const { items } = await readData(api.GET("/orders", { params: { query: { role } } }));
    return `orders/${items.find((order) => order.status === status)!.id}`;
  };
}

async function findCheckoutPath({ api }: TestUser) {
  const { items } = await readData(api.GET("/listings", { params: { query: { q: "Shenmue" } } }));
  return `checkout/${items[0]!.id}`;
}

async function createRefusedCheckoutPath(buyer: TestUser) {
  const listing = await publishListing(await createSeller());
  await submitPaymentPage((await reserveListing(buyer, listing.id)).paymentUrl, "refuse");
  return `checkout/${listing.id}`;
}

const statusSpecs = (["buyer", "seller"] as const).flatMap((role) =>
  STATUSES.map((status): ScreenshotSpec => ({
    name: `${role}-${status}`,
    path: buildOrderPath(role, status),
    states: ["data"],
  })),
);

defineScreenshots("orders", [
  { name: "checkout", path: findCheckoutPath, empty: { user: createUser } },
  { name: "checkout-refused", user: createUser, path: createRefusedCheckoutPath, states: ["data"] },
  { name: "bought", path: "orders", empty: { user: "alex" } },
  { name: "sold", path: "orders?role=seller", states: ["data"], empty: { user: "alex" } },
  { name: "buyer-shipped", path: buildOrderPath("buyer", "shipped") },
  ...statusSpecs,
  {
    name: "order-end",
    path: buildOrderPath("seller", "shipped"),
    states: ["data"],
    act: ({ page }) => page.getByRole("button", { name: /photo 1/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: "shipment",
    path: buildOrderPath("seller", "paid"),
    states: ["data"],
    act: ({ page, text }) => page.getByRole("button", { name: text.orders.actions.ship }).click(),
  },
  {
    name: "dispute",
    path: buildOrderPath("buyer", "shipped"),
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.orders.actions.open_dispute }).click(),
  },
  {
    name: "rating",
    path: buildOrderPath("buyer", "completed"),
    states: ["data"],
    async act({ page }) {
      await page.getByRole("button", { name: /(Évaluer|Rate) Yanis/ }).click();
      await page.getByRole("radio").last().click();
    },
  },
  { name: "payouts", path: "payouts", empty: { user: "alex" } },
]);
