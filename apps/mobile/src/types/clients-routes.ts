export type ClientsRouteParams = {
  Clients: { clientId?: string } | undefined;
  ClientDetail: { clientId: string };
  ClientImport: undefined;
};
