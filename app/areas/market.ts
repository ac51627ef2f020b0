// The market screens and their deep links.
import type { Area } from "./types";

import { MarketScreen } from "@/views/market/feed/MarketScreen";
import { ListingFormScreen } from "@/views/market/form/ListingFormScreen";
import { GameListingsScreen } from "@/views/market/GameListingsScreen";
import { ListingDetailScreen } from "@/views/market/listing/ListingDetailScreen";
import { MarketRuntime } from "@/views/market/MarketRuntime";
import { ThreadListScreen } from "@/views/market/messages/ThreadListScreen";
import { ThreadScreen } from "@/views/market/messages/ThreadScreen";
import { NotificationListScreen } from "@/views/market/NotificationListScreen";
import { SellerProfileScreen } from "@/views/market/profile/SellerProfileScreen";
import { MyListingsScreen } from "@/views/market/selling/MyListingsScreen";
import { SellPickerScreen } from "@/views/market/selling/SellPickerScreen";

export const marketArea: Area = {
  tabs: { MarketTab: { component: MarketScreen, path: "market" } },
  screens: {
    ListingDetail: { component: ListingDetailScreen, path: "listings/:listingId" },
    ListingForm: { component: ListingFormScreen, path: "copies/:copyId/sell" },
    SellPicker: { component: SellPickerScreen, path: "sell" },
    MyListings: { component: MyListingsScreen, path: "my-listings" },
    GameListings: { component: GameListingsScreen, path: "games/:gameId/listings" },
    SellerProfile: { component: SellerProfileScreen, path: "users/:userId" },
    ThreadList: { component: ThreadListScreen, path: "threads" },
    Thread: { component: ThreadScreen, path: "threads/:threadId" },
    NotificationList: { component: NotificationListScreen, path: "notifications" },
  },
  Runtime: MarketRuntime,
};
