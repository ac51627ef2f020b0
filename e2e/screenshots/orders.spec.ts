import { createUser, getDemoUser, readData, type TestUser } from "../support";
import type { AppDriver } from "../support/AppDriver";
import { API_URL } from "../support/environment";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

import type { Schemas } from "@/api/types";
import type { PartyRole } from "@/constants/routes/orders";
import type { fr } from "@/locales/fr";

type OrderStatus = Schemas["OrderStatus"];

const STATUSES: OrderStatus[] = ["paid", "completed", "disputed", "cancelled", "refunded"];
const RESERVATION: Partial<Schemas["OrderResponse"]> = {
  status: "pending_payment",
  actions: ["pay", "cancel"],
  paidAt: null,
  paymentStatus: "pending",
  remainingSeconds: 754,
};
const RATED_AT = new Date().toISOString();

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

/** Overrides fields of the API's answers on `pathPattern`, for a state that the demo lacks. */
function overrideResponses(pathPattern: RegExp, fields: object) {
  return async ({ page }: AppDriver) => {
    await page.route(
      (url) => url.origin === API_URL && pathPattern.test(url.pathname),
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
      },
    );
  };
}

function overrideOrder(fields: Partial<Schemas["OrderResponse"]>) {
  return overrideResponses(/^\/orders\/[^/]+$/, fields);
}

/** Opens checkout as if the buyer came back from the payment page with an order in that state. */
function buildReturnSpec(name: string, fields: Partial<Schemas["OrderResponse"]>): ScreenshotSpec {
  return {
    name,
    path: findCheckoutPath,
    states: ["data"],
    async arrange(app) {
      const { api } = await getDemoUser("camille");
      const [order] = (await readData(api.GET("/orders"))).items;
      await overrideResponses(/^\/listings\/.+\/checkout$/, { pendingOrderId: order!.id })(app);
      await overrideOrder({ ...RESERVATION, ...fields })(app);
    },
  };
}

function pressButton(getName: (text: typeof fr) => string): ScreenshotSpec["act"] {
  return ({ page, text }) => page.getByRole("button", { name: getName(text) }).click();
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
  {
    name: "checkout-invalid",
    user: createUser,
    path: findCheckoutPath,
    states: ["data"],
    act: ({ page }) => page.getByRole("button", { name: /^Pay(er)? / }).click(),
  },
  buildReturnSpec("checkout-refused", { paymentStatus: "refused" }),
  buildReturnSpec("checkout-unfinished", {}),
  buildReturnSpec("checkout-expired", { status: "cancelled", actions: [] }),
  {
    name: "checkout-unavailable",
    path: findCheckoutPath,
    states: ["data"],
    arrange: overrideResponses(/^\/listings\/[^/]+$/, { status: "sold" }),
  },
  {
    name: "checkout-closed",
    path: findCheckoutPath,
    states: ["data"],
    arrange: overrideResponses(/^\/marketplace\/terms$/, { isOpen: false }),
  },
  { name: "bought", path: "orders", empty: { user: "alex" } },
  { name: "sold", path: "orders?role=seller", states: ["data"], empty: { user: "alex" } },
  { name: "buyer-shipped", path: buildOrderPath("buyer", "shipped") },
  ...statusSpecs,
  { name: "seller-shipped", path: buildOrderPath("seller", "shipped"), states: ["data"] },
  {
    name: "buyer-reserved",
    path: buildOrderPath("buyer", "paid"),
    states: ["data"],
    arrange: overrideOrder(RESERVATION),
  },
  {
    name: "payout-failed",
    path: buildOrderPath("seller", "completed"),
    states: ["data"],
    arrange: overrideOrder({ payoutStatus: "retrying" }),
  },
  {
    name: "rated",
    path: buildOrderPath("buyer", "completed"),
    states: ["data"],
    arrange: overrideOrder({
      actions: [],
      givenRating: { stars: 5, comment: "Envoi rapide et très bien protégé.", createdAt: RATED_AT },
      receivedRating: { stars: 4, comment: null, createdAt: RATED_AT },
    }),
  },
  {
    name: "ruling",
    path: buildOrderPath("buyer", "refunded"),
    states: ["data"],
    act: ({ page, text }) =>
      page
        .getByRole("link", { name: text.accounts.suspension.contest })
        .evaluate((link) => link.scrollIntoView({ block: "center" })),
  },
  {
    name: "receipt-confirmation",
    path: buildOrderPath("buyer", "shipped"),
    states: ["data"],
    act: pressButton((text) => text.orders.actions.confirm_receipt),
  },
  {
    name: "sale-cancellation",
    path: buildOrderPath("seller", "paid"),
    states: ["data"],
    act: pressButton((text) => text.orders.actions.cancel),
  },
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
    act: pressButton((text) => text.orders.actions.ship),
  },
  {
    name: "dispute",
    path: buildOrderPath("buyer", "shipped"),
    states: ["data"],
    act: pressButton((text) => text.orders.actions.open_dispute),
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
