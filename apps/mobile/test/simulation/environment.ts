import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import type { OperationResult } from '@suindara/shared/schemas/sync';

import { PRODUCT_FIELDS } from '../../../../packages/shared/test/operations';
import { addTestMember, createTestAdmin, type TestMember } from '../../../server/test/test-company';
import type { TestServer } from '../../../server/test/test-server';
import { startDevice, type TestDevice } from '../device/test-device';
import { createOrder, upsertRow } from '../device/user-actions';

export interface SimulatedCompany {
  id: string;
  /** The first user is the founder, who stays an admin. */
  users: TestMember[];
  /** One device per user, then a second browser tab on the last user's device. */
  devices: TestDevice[];
}

/** The companies of one run, and what has been promised to their users so far. */
export interface SimulationEnvironment {
  server: TestServer;
  companies: SimulatedCompany[];
  devices: TestDevice[];
  savedFinishes: { orderId: string; memberId: string; payload: Record<string, unknown> }[];
  /** Each completed order as it was last read from the server. */
  completedOrders: Map<string, ServiceOrder>;
  /** Every answer that the server gave, whether or not it reached its device. */
  pushResults: (OperationResult & { table: string })[];
  serverErrorUrls: string[];
}

async function createCompany(
  server: TestServer,
  roles: ('attendant' | 'technician')[],
): Promise<SimulatedCompany> {
  const founder = await createTestAdmin(server);
  const others = roles.map((role, index) =>
    addTestMember(server, founder, role, `Member ${index}`),
  );
  const users = [founder, ...(await Promise.all(others))];
  const devices = await Promise.all(users.map((user) => startDevice(server, user)));

  const [founderDevice, ...otherDevices] = devices;
  await upsertRow(founderDevice, 'products', PRODUCT_FIELDS);
  await upsertRow(founderDevice, 'equipmentTypes', { name: 'Porta-isca' });
  for (const device of otherDevices) await createOrder(founderDevice, device);
  await founderDevice.sync();
  await Promise.all(otherDevices.map((device) => device.sync()));
  return { id: founder.company.id, users, devices: [...devices, await devices.at(-1)!.openTab()] };
}

/** Six devices, two of them with a second tab, in two companies. */
export async function createEnvironment(server: TestServer): Promise<SimulationEnvironment> {
  const companies = await Promise.all([
    createCompany(server, ['technician', 'technician', 'attendant']),
    createCompany(server, ['technician']),
  ]);
  const devices = companies.flatMap((company) => company.devices);
  const environment: SimulationEnvironment = {
    server,
    companies,
    devices,
    savedFinishes: [],
    completedOrders: new Map(),
    pushResults: [],
    serverErrorUrls: [],
  };
  for (const device of devices) {
    device.network.onResponse = ({ config, status, data }) => {
      if (status >= 500) environment.serverErrorUrls.push(config.url!);
      if (config.url !== '/sync/push' || status !== 200) return;
      const { ops } = JSON.parse(config.data);
      for (const [index, result] of JSON.parse(data).results.entries()) {
        environment.pushResults.push({ ...result, table: ops[index].table });
      }
    };
  }
  return environment;
}
