import { expect } from 'vitest';

import type { PullResponse, SyncOperation } from '@suindara/shared/schemas/sync';
import { ROOT_TABLES, type RootRows, type RootTable } from '@suindara/shared/schemas/tables';

import type { TestMember } from '../test-company';

/** The smallest client of the sync routes: it keeps a cursor and the rows that it has pulled. */
export class SyncClient {
  readonly api;
  readonly member;
  readonly token;
  cursor: string | null = null;
  private rowsByTable = new Map<RootTable, Map<string, unknown>>();

  constructor({ api, member, token }: Pick<TestMember, 'api' | 'member' | 'token'>) {
    this.api = api;
    this.member = member;
    this.token = token;
  }

  /** Returns the `code`, or else the `outcome`, of each operation. */
  async pushOperations(...operations: unknown[]) {
    const { results } = await this.api.sync.pushOperations(operations as SyncOperation[]);
    return results.map(({ outcome, code }) => code ?? outcome);
  }

  /** Pushes operations that must be applied, and returns their row ids. */
  async applyOperations(...operations: SyncOperation[]) {
    const { results } = await this.api.sync.pushOperations(operations);
    expect(results).toEqual(operations.map(({ id }) => ({ id, outcome: 'applied' })));
    return operations.map(({ rowId }) => rowId) as [string, string, string, ...string[]];
  }

  async pullPage() {
    const page = await this.api.sync.pullChanges(this.cursor);
    if (page.resetRequired) this.rowsByTable.clear();
    for (const table of ROOT_TABLES) {
      const rows = this.rowsByTable.get(table) ?? new Map();
      for (const row of page.changes[table]) rows.set(row.id, row);
      for (const id of page.removals[table]) rows.delete(id);
      this.rowsByTable.set(table, rows);
    }
    this.cursor = page.cursor;
    return page;
  }

  async pullAllPages() {
    const pages: PullResponse[] = [];
    do pages.push(await this.pullPage());
    while (pages.at(-1)!.hasMore);
    return pages;
  }

  async pullRows<Table extends RootTable>(table: Table) {
    await this.pullAllPages();
    return this.listRows(table);
  }

  async pullOrder(orderId: string) {
    return (await this.pullRows('serviceOrders')).find(({ id }) => id === orderId)!;
  }

  /** Sorted by id. */
  listRows<Table extends RootTable>(table: Table) {
    const rows = [...(this.rowsByTable.get(table)?.values() ?? [])] as RootRows[Table][];
    return rows.sort((row, otherRow) => (row.id < otherRow.id ? -1 : 1));
  }

  listIds(...tables: RootTable[]) {
    return new Set(tables.flatMap((table) => this.listRows(table).map(({ id }) => id)));
  }

  /** Asserts that the pulls so far add up to what a new device of this member receives. */
  async expectSameRowsAsNewDevice() {
    const newClient = new SyncClient(this);
    await newClient.pullAllPages();
    for (const table of ROOT_TABLES) {
      expect(this.listRows(table)).toEqual(newClient.listRows(table));
    }
  }
}
