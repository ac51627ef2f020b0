// Parameters of the market screens.
export type MarketRoutes = {
  ListingDetail: { listingId: string };
  ListingForm: { copyId: string } | { listingId: string };
  SellPicker: undefined;
  MyListings: undefined;
  GameListings: { gameId: string };
  SellerProfile: { userId: string };
  ThreadList: undefined;
  /** `buyerId` defaults to the user; a seller passes the buyer of their order. */
  Thread: { threadId: string } | { listingId: string; buyerId?: string };
  NotificationList: undefined;
};

export type MarketTabParams = undefined;
