// An order and the marketplace's terms, as the API returns them.
import { buildGame } from "./game";

import type { Schemas } from "@/api/types";

type Order = Schemas["OrderResponse"];

export const ADDRESS: Schemas["ShippingAddress-Output"] = {
  name: "Camille Roussel",
  line1: "18 rue Paul Bert",
  line2: null,
  postcode: "69003",
  city: "Lyon",
  country: "FR",
  phone: null,
  relayPoint: null,
};

export const TERMS: Schemas["MarketplaceTermsResponse"] = {
  isOpen: true,
  processingCostBasisPoints: 150,
  processingCostFixed: 25,
  reservationMinutes: 15,
  shippingDays: 7,
  confirmationDays: 14,
};

/** By default, a paid order as its buyer sees it. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: "order-1",
    listingId: "listing-1",
    buyerId: "buyer-1",
    sellerId: "seller-1",
    buyer: { id: "buyer-1", displayName: "Malik" },
    seller: { id: "seller-1", displayName: "Léa" },
    role: "buyer",
    actions: [],
    game: buildGame(),
    condition: "cib",
    hasBox: true,
    hasManual: true,
    hasMedia: true,
    region: "PAL",
    wearGrade: null,
    edition: null,
    description: "",
    photoUrls: [],
    amount: 3000,
    shippingCost: 500,
    total: 3500,
    processingCost: 78,
    sellerProceeds: 3422,
    address: ADDRESS,
    carrier: null,
    trackingNumber: null,
    trackingUrl: null,
    status: "paid",
    cancellationReason: null,
    deadlineAt: "2027-01-11T10:00:00Z",
    remainingSeconds: 604_800,
    createdAt: "2027-01-04T10:00:00Z",
    updatedAt: "2027-01-04T10:00:00Z",
    paidAt: "2027-01-04T10:00:00Z",
    shippedAt: null,
    completedAt: null,
    closedAt: null,
    copyClaimedAt: null,
    paymentRef: "pay_1",
    paymentStatus: "succeeded",
    paymentUrl: null,
    chargebackStatus: null,
    refundStatus: null,
    payoutStatus: null,
    dispute: null,
    givenRating: null,
    receivedRating: null,
    ...overrides,
  };
}

export function buildUnpaidOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    status: "pending_payment",
    actions: ["pay", "cancel"],
    paidAt: null,
    remainingSeconds: 900,
    paymentStatus: "pending",
    paymentUrl: "/pay/1",
    ...overrides,
  });
}
