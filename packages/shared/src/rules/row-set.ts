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

/** Rows held in memory, such as those that a device's queue changes. */
export class RowSet implements RowLookup {
  private readonly rowsByTable = new Map<RootTable, Map<string, RootRow>>();

  getRow<Table extends RootTable>(table: Table, id: string): RootRows[Table] | undefined {
    return this.getTable(table).get(id);
  }

  listRows<Table extends RootTable>(table: Table): RootRows[Table][] {
    return [...this.getTable(table).values()];
  }

  setRow<Table extends RootTable>(table: Table, row: RootRows[Table]): void {
    this.getTable(table).set(row.id, row);
  }

  private getTable<Table extends RootTable>(table: Table): Map<string, RootRows[Table]> {
    const rows = this.rowsByTable.get(table) ?? new Map<string, RootRow>();
    this.rowsByTable.set(table, rows);
    return rows as Map<string, RootRows[Table]>;
  }
}

/** A RowSet that also finds an order by any key that one of its versions has had. */
export class IndexedRowSet extends RowSet implements RowReader {
  private readonly orderIdsByKey = new Map<string, string>();

  findOrderByKey(key: string): ServiceOrder | undefined {
    const orderId = this.orderIdsByKey.get(key);
    return orderId === undefined ? undefined : this.getRow('serviceOrders', orderId);
  }

  override setRow<Table extends RootTable>(table: Table, row: RootRows[Table]): void {
    super.setRow(table, row);
    if (table === 'serviceOrders') {
      for (const key of listOrderKeys(row as ServiceOrder)) this.setOrderKey(key, row.id);
    }
  }

  setOrderKey(key: string, orderId: string): void {
    this.orderIdsByKey.set(key, orderId);
  }
}
