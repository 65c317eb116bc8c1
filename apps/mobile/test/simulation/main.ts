import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startTestServer } from '../../../server/test/test-server';
import { simulateSeed } from './simulate';

const PROGRESS_INTERVAL = 50;

const optionsSchema = z.object({
  /** The first seed. */
  seed: z.coerce.number().int().positive().default(1),
  count: z.coerce.number().int().positive().default(1000),
  shrink: z.boolean().default(false),
});

async function runSimulation({ seed: firstSeed, count, shrink }: z.infer<typeof optionsSchema>) {
  const server = await startTestServer();
  process.once('SIGINT', () => server.close().finally(() => process.exit(130)));
  const failedSeeds: number[] = [];
  const outcomeCountsByTable: Record<string, Record<string, number>> = {};
  let finishCount = 0;
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    try {
      const environment = await simulateSeed(server, seed, { shrink });
      finishCount += environment.savedFinishes.length;
      for (const { table, outcome } of environment.pushResults) {
        const counts = (outcomeCountsByTable[table] ??= {});
        counts[outcome] = (counts[outcome] ?? 0) + 1;
      }
    } catch (error) {
      failedSeeds.push(seed);
      console.error(`Seed ${seed} failed.`, shrink ? error : error.cause.stack);
    }
    if (seed % PROGRESS_INTERVAL === 0) console.log(`Seed ${seed} done.`);
  }
  await server.close();

  console.table(outcomeCountsByTable);
  console.log(
    `${count - failedSeeds.length} of ${count} seeds passed, with ${finishCount} saved Finishes.`,
  );
  if (failedSeeds.length > 0) {
    console.log(`To minimize one: npm run simulate -- --seed ${failedSeeds[0]} --count 1 --shrink`);
    process.exitCode = 1;
  }
}

const { values } = parseArgs({
  options: { seed: { type: 'string' }, count: { type: 'string' }, shrink: { type: 'boolean' } },
});
void runSimulation(optionsSchema.parse(values));
