export type AccountRouteParams = {
  More: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  SyncStatus: undefined;
  Team: undefined;
  Subscription: undefined;
  NotFound: undefined;
};
