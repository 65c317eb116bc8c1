import {
  DataTypes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  QueryTypes,
  type Transaction,
} from 'sequelize';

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

function listAttributes(
  { models }: Database,
  table: keyof Models,
): [string, ModelAttributeColumnOptions][] {
  const model: ModelStatic<Model> = models[table];
  return Object.entries(model.getAttributes());
}

export function listColumnNames(database: Database, table: keyof Models): string[] {
  return listAttributes(database, table).map(([name]) => name);
}

export function listJsonColumnNames(database: Database, table: keyof Models): string[] {
  return listAttributes(database, table)
    .filter(([, { type }]) => typeof type !== 'string' && type.key === DataTypes.JSON.key)
    .map(([name]) => name);
}

function buildRowJson(database: Database, table: keyof Models): string {
  const expressions = listAttributes(database, table)
    .filter(([name]) => name !== 'syncVersion')
    .map(([name, { type }]) =>
      type instanceof DataTypes.DATE
        ? `to_char(stored."${name}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${name}"`
        : `stored."${name}"`,
    );
  return `(SELECT row_to_json(fields) FROM (SELECT ${expressions.join(', ')}) fields)`;
}

const rowJsonByTable: Partial<Record<keyof Models, string>> = {};

/** An expression for the row aliased `stored` as the JSON of its shared type. */
export function getRowJson(database: Database, table: keyof Models): string {
  return (rowJsonByTable[table] ??= buildRowJson(database, table));
}
