interface OrderEditParams {
  /** Absent for a new order, which the other parameters prefill. */
  orderId?: string;
  clientId?: string;
  clientSiteId?: string;
  date?: string;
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
