export interface OrderEditParams {
  /** Absent for a new order, which the other parameters prefill. An edit reads only `date`. */
  orderId?: string;
  clientId?: string;
  clientSiteId?: string;
  date?: string;
  time?: string;
  technicianId?: string;
  /** Comma-separated, because route parameters are URL query values. */
  serviceTypeIds?: string;
  parentOrderId?: string;
}

export type OfficeRouteParams = {
  Agenda: { date?: string; orderId?: string } | undefined;
  Orders: { orderId?: string } | undefined;
  OrderEdit: OrderEditParams | undefined;
  WeekBoard: { date?: string } | undefined;
  FollowUp: undefined;
};
