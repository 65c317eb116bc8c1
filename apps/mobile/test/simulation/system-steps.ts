import { hasErrorCode } from '@suindara/shared/api/api-error';
import { ROLES } from '@suindara/shared/schemas/member';

import { expireSubscription } from '../../../server/test/test-company';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  respondAsCaptivePortal,
  respondWithError,
} from '../device/faulty-network';
import { DAY_MS, renewSubscription } from '../device/test-team';
import type { StepTable } from './step-context';

const URL_PREFIXES = ['/sync/push', '/sync/push', '/sync/pull', '/signatures', '/photos'];
const NETWORK_FAULTS = [
  dropResponse,
  dropResponse,
  duplicateRequest,
  duplicateRequest,
  dropRequest,
  respondAsCaptivePortal,
  respondWithError('internal_error'),
];
const WRITE_COUNTS = Array.from({ length: 24 }, (_, index) => index);
const CLOCK_SKEWS_MS = [0, 90_000, -90_000, 365 * DAY_MS, -365 * DAY_MS];

/** A fault that its own sync does not reach stays scheduled, and hits a later save or sync. */
export const SYSTEM_STEPS: StepTable = {
  sync: [12, ({ device }) => device.sync()],
  syncAllAtOnce: [4, ({ company }) => Promise.all(company.devices.map((device) => device.sync()))],
  syncWithNetworkFault: [
    8,
    ({ device, pickItem }) => {
      device.network.interceptNextRequest(pickItem(URL_PREFIXES), pickItem(NETWORK_FAULTS));
      return device.sync();
    },
  ],
  syncWithKill: [
    8,
    ({ device, pickItem }) => {
      device.storage.scheduleFault('kill', pickItem(WRITE_COUNTS));
      return device.sync();
    },
  ],
  syncWithFullStorage: [
    2,
    async ({ device, pickItem }) => {
      device.storage.scheduleFault('full', pickItem(WRITE_COUNTS));
      await device.sync();
      device.storage.clearFaults();
    },
  ],
  scheduleKill: [
    3,
    ({ device, pickItem }) => device.storage.scheduleFault('kill', pickItem([0, 1, 2, 3])),
  ],
  skewClock: [3, ({ device, pickItem }) => (device.clockSkewMs = pickItem(CLOCK_SKEWS_MS))],
  changeRole: [
    4,
    ({ company, pickItem }) => {
      const [founder, ...others] = company.users;
      return founder.api.members
        .changeRole(pickItem(others).member.id, pickItem(ROLES))
        .catch((error) => hasErrorCode(error, 'subscription_expired') || Promise.reject(error));
    },
  ],
  expireSubscription: [
    1,
    ({ environment, company }) => expireSubscription(environment.server, company.id),
  ],
  renewSubscription: [
    6,
    ({ environment, company }) => renewSubscription(environment.server, company.id),
  ],
};
