import { QueryTypes } from 'sequelize';
import { afterAll, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../../../../dev/server/local-database';
import { openDatabase } from './database';
import { markAsPrepared, MAX_PREPARED_STATEMENTS } from './prepared-statements';

const temporaryDatabase = await createTemporaryDatabase();
const { sequelize } = openDatabase(temporaryDatabase.url);
afterAll(() => sequelize.close().then(temporaryDatabase.drop));

it('prepares marked statements up to MAX_PREPARED_STATEMENTS, and still runs the others', () =>
  sequelize.transaction(async (transaction) => {
    const selectRows = (sql: string, bind?: number[]) =>
      sequelize.query(sql, { type: QueryTypes.SELECT, bind, transaction });
    const statements = Array.from({ length: MAX_PREPARED_STATEMENTS + 1 }, (_, index) =>
      markAsPrepared(`SELECT $1 + ${index} AS sum`),
    );

    await selectRows('SELECT $1::integer', [1]);
    for (const addend of [100, 200]) {
      for (const [index, statement] of statements.entries()) {
        expect(await selectRows(statement, [addend])).toEqual([{ sum: addend + index }]);
      }
    }
    expect(
      await selectRows('SELECT statement FROM pg_prepared_statements ORDER BY prepare_time'),
    ).toEqual(statements.slice(0, -1).map((statement) => ({ statement })));
  }));
