// Parameters of the market screens.
export type MarketRoutes = {
  ListingDetail: { listingId: string };
  ListingForm: { copyId?: string; listingId?: string };
  MyListings: undefined;
  GameListings: { gameId: string };
  SellerProfile: { userId: string };
  ThreadList: undefined;
  Thread: { threadId?: string; listingId?: string };
  NotificationList: undefined;
};

export type MarketTabParams = undefined;
