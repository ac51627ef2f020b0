// Parameters of the progress screens.
export type ProgressRoutes = {
  Portfolio: undefined;
  SetList: undefined;
  SetDetail: { setId: string };
  Wishlist: undefined;
};
