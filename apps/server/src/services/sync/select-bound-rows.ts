import type { Database } from '../../models/database';
import type { Models } from '../../models/model-registry';
import { type BindValue, listColumnNames, listJsonColumnNames } from './sql';

interface BoundRows {
  table: keyof Models;
  rows: readonly object[];
  /** Column values that every row takes instead of its own. */
  stampedValues: Record<string, unknown>;
}

/**
 * A SELECT of `rows` with the columns of `listColumnNames`. Its text does not depend on the number
 * of rows, so it can be prepared. Each JSON column is a parameter with one line per row, because
 * PostgreSQL would parse it three times inside the argument of json_populate_recordset.
 */
export function selectBoundRows(
  database: Database,
  { table, rows, stampedValues }: BoundRows,
  bindValue: BindValue,
): string {
  // Sequelize and pg each scan a string parameter, but pass bytes through.
  const bindText = (text: string): string => bindValue(Buffer.from(text));
  const names = listColumnNames(database, table);
  const jsonNames = listJsonColumnNames(database, table);
  const otherNames = names.filter((name) => !jsonNames.includes(name));

  // The set-returning functions of one select list advance together.
  const sources = [
    `json_populate_recordset(NULL::"${table}", ${bindText(JSON.stringify(rows, otherNames))}) AS record`,
    ...jsonNames.map((name) => {
      const lines = rows.map((row) => JSON.stringify(Reflect.get(row, name) ?? null));
      return `unnest(string_to_array(${bindText(lines.join('\n'))}, chr(10), 'null')) AS "${name}"`;
    }),
  ];
  const values = names.map((name) => {
    if (name in stampedValues) return bindValue(stampedValues[name]);
    return jsonNames.includes(name) ? `"${name}"::json` : `(record)."${name}"`;
  });
  return `SELECT ${values.join(', ')} FROM (SELECT ${sources.join(', ')}) sources`;
}
