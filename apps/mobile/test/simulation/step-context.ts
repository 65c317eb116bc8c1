import type { ResidentTable } from '../../src/storage/records';
import { selectRows } from '../../src/store/row-selectors';
import type { TestDevice } from '../device/test-device';
import type { SimulatedCompany, SimulationEnvironment } from './environment';

/** The device has nothing that the step could act on. */
export class NoTargetError extends Error {}

export interface StepContext {
  environment: SimulationEnvironment;
  company: SimulatedCompany;
  device: TestDevice;
  /** A text that no other step of the run writes. */
  label: string;
  /** Chooses by the step's generated numbers. Throws a NoTargetError for an empty list. */
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Steps by name, each with its relative frequency. */
export type StepTable = Record<string, [weight: number, run: (context: StepContext) => unknown]>;

export function pickRow<Table extends ResidentTable>(
  { device, pickItem }: StepContext,
  table: Table,
) {
  return pickItem(selectRows(device.store.getState(), table));
}

/** The first few only, so that devices often work on the same order. */
export async function pickOpenOrderId({ device, pickItem }: StepContext) {
  return pickItem(
    (await device.listOrderIds({ statuses: ['scheduled', 'in_progress'] })).slice(0, 4),
  );
}
