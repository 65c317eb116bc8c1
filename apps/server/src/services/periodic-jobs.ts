import { deleteExpiredSessions } from './accounts/sessions';
import { deleteExpiredSignInCodes } from './accounts/sign-in-codes';
import { deleteExpiredInvites } from './companies/invites';
import type { ServerDependencies } from './dependencies';
import { HOUR_MS, MINUTE_MS } from './durations';
import { deleteExpiredRateLimits } from './rate-limits';
import { generatePlanOrders } from './sync/generate-plan-orders';

const JOB_INTERVAL_MS = 10 * MINUTE_MS;

function deleteTemporaryMedia({ mediaStore, clock }: ServerDependencies): Promise<void> {
  return mediaStore.deleteTemporaryFiles(new Date(clock.getNow().getTime() - HOUR_MS));
}

/** Every server process runs every job, so each one is idempotent and safe to run concurrently. */
const JOBS_BY_NAME: Record<string, (dependencies: ServerDependencies) => Promise<unknown>> = {
  generatePlanOrders,
  deleteExpiredSignInCodes,
  deleteExpiredSessions,
  deleteExpiredInvites,
  deleteExpiredRateLimits,
  deleteTemporaryMedia,
};

/** A job that fails is logged and does not stop the others. */
export async function runPeriodicJobs(dependencies: ServerDependencies): Promise<void> {
  for (const [jobName, runJob] of Object.entries(JOBS_BY_NAME)) {
    await runJob(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ error, jobName }, 'periodic job failed');
    });
  }
}

/** Runs the jobs now and at each interval. The returned function waits for a run in progress. */
export function startPeriodicJobs(dependencies: ServerDependencies): () => Promise<void> {
  let currentRun = runPeriodicJobs(dependencies);
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => runPeriodicJobs(dependencies));
  }, JOB_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
