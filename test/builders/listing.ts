// A listing, its draft and its thread, as the API returns them.
import { buildGame } from "./game";

import type { Schemas } from "@/api/types";

const CREATED_AT = "2027-01-04T10:00:00Z";

const ITEM = {
  condition: "cib",
  hasBox: true,
  hasManual: true,
  hasMedia: true,
  region: "PAL",
  wearGrade: "very_good",
  edition: null,
  photoUrls: ["/media/front.jpg", "/media/back.jpg"],
  copyId: "copy-1",
  shippingCost: 500,
  game: buildGame(),
} satisfies Partial<Schemas["ListingDraftResponse"]>;

export function buildListing(
  overrides: Partial<Schemas["ListingDetailResponse"]> = {},
): Schemas["ListingDetailResponse"] {
  return {
    ...ITEM,
    id: "listing-1",
    sellerId: "seller-1",
    gameId: ITEM.game.id,
    price: 3000,
    description: "Très bel exemplaire.",
    status: "active",
    createdAt: CREATED_AT,
    completion: { box: true, manual: true, media: true },
    estimate: 4500,
    ownedCount: 0,
    hints: { isWishlisted: false, isMissingFromSet: false },
    seller: { id: "seller-1", displayName: "Léa", country: "FR", ratingAvg: 4.9, ratingCount: 31 },
    shareUrl: "https://vitrine.test/shared/listings/listing-1",
    orderId: null,
    ...overrides,
  };
}

export function buildListingDraft(
  overrides: Partial<Schemas["ListingDraftResponse"]> = {},
): Schemas["ListingDraftResponse"] {
  return {
    ...ITEM,
    suggestedPrice: 4500,
    description: "",
    blockers: [],
    hiddenListing: null,
    listingId: null,
    ...overrides,
  };
}

export function buildMessage(
  overrides: Partial<Schemas["MessageResponse"]> = {},
): Schemas["MessageResponse"] {
  return {
    id: "message-1",
    threadId: "thread-1",
    senderId: "seller-1",
    text: "Bonjour !",
    sentAt: CREATED_AT,
    ...overrides,
  };
}

export function buildThread(
  overrides: Partial<Schemas["ThreadResponse"]> = {},
): Schemas["ThreadResponse"] {
  return {
    id: "thread-1",
    listing: { id: "listing-1", sellerId: "seller-1", price: 3000, status: "active" },
    game: buildGame(),
    peer: { id: "seller-1", displayName: "Léa" },
    lastMessage: buildMessage(),
    unreadCount: 0,
    isBlocked: false,
    canSend: true,
    ...overrides,
  };
}
