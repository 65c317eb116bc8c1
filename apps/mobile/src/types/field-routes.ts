export type FieldRouteParams = {
  OrderDetail: { orderId: string };
};
