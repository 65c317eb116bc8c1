export type AccountRouteParams = {
  More: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  SyncStatus: undefined;
  Team: undefined;
  Subscription: undefined;
  SignIn: undefined;
  UpdateRequired: undefined;
  NotFound: undefined;
};
