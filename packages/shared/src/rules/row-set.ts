import type { ServiceOrder } from '../schemas/service-order';
import type { RootRow, RootRows, RootTable } from '../schemas/tables';
import { listOrderKeys } from './order-keys';

/** Synchronous row access for the rules. On a server it also returns other companies' rows. */
export interface RowReader {
  getRow<Table extends RootTable>(table: Table, id: string): RootRows[Table] | undefined;
  /** `key` is one of the values of `listOrderKeys`. */
  findOrderByKey(key: string): ServiceOrder | undefined;
}

export type RowLookup = Pick<RowReader, 'getRow'>;

/** Rows held in memory, such as those that one push affects. */
export class RowSet implements RowReader {
  private readonly rowsByTable = new Map<RootTable, Map<string, RootRow>>();
  private readonly orderIdsByKey = new Map<string, string>();

  getRow<Table extends RootTable>(table: Table, id: string): RootRows[Table] | undefined {
    return this.getTable(table).get(id);
  }

  findOrderByKey(key: string): ServiceOrder | undefined {
    const orderId = this.orderIdsByKey.get(key);
    return orderId === undefined ? undefined : this.getRow('serviceOrders', orderId);
  }

  listRows<Table extends RootTable>(table: Table): RootRows[Table][] {
    return [...this.getTable(table).values()];
  }

  setRow<Table extends RootTable>(table: Table, row: RootRows[Table]): void {
    this.getTable(table).set(row.id, row);
    if (table === 'serviceOrders') {
      for (const key of listOrderKeys(row as ServiceOrder)) this.setOrderKey(key, row.id);
    }
  }

  setOrderKey(key: string, orderId: string): void {
    this.orderIdsByKey.set(key, orderId);
  }

  private getTable<Table extends RootTable>(table: Table): Map<string, RootRows[Table]> {
    const rows = this.rowsByTable.get(table) ?? new Map<string, RootRow>();
    this.rowsByTable.set(table, rows);
    return rows as Map<string, RootRows[Table]>;
  }
}
