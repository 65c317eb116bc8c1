import { DataTypes, type Model, type ModelStatic, QueryTypes, type Transaction } from 'sequelize';

import type { Database } from '../../models/database';
import type { Models } from '../../models/model-registry';

/** Matches the predicate of a partial index on "serviceOrders". */
export const OPEN_ORDER_CONDITION = `status IN ('scheduled', 'in_progress')`;

export interface SqlContext {
  database: Database;
  transaction: Transaction;
}

/** Registers a bind parameter and returns its placeholder. Values never become SQL text. */
export type BindValue = (value: unknown) => string;

/** Runs the statement that `buildSql` returns. */
export function runSql<Row extends object>(
  { database, transaction }: SqlContext,
  buildSql: (bindValue: BindValue) => string,
): Promise<Row[]> {
  const bind: unknown[] = [];
  const sql = buildSql((value) => `$${bind.push(value)}`);
  return database.sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind, transaction });
}

export function listColumns(
  { models }: Database,
  table: keyof Models,
): { name: string; isTimestamp: boolean }[] {
  const model: ModelStatic<Model> = models[table];
  return Object.entries(model.getAttributes()).map(([name, { type }]) => ({
    name,
    isTimestamp: type instanceof DataTypes.DATE,
  }));
}

/** An expression for the row aliased `stored` as the JSON of its shared type. */
export function buildRowJson(database: Database, table: keyof Models): string {
  const expressions = listColumns(database, table)
    .filter(({ name }) => name !== 'syncVersion')
    .map(({ name, isTimestamp }) =>
      isTimestamp
        ? `to_char(stored."${name}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${name}"`
        : `stored."${name}"`,
    );
  return `(SELECT row_to_json(fields) FROM (SELECT ${expressions.join(', ')}) fields)`;
}
