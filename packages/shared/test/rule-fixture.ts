import { randomBytes, randomUUID } from 'node:crypto';

import { createDocumentCode } from '../src/formats/document-code';
import { applyOperation } from '../src/rules/apply-operation';
import { createCompanyRow } from '../src/rules/company-setup';
import type { OperationContext } from '../src/rules/operations/effects';
import { createCompanySchema } from '../src/schemas/account';
import type { Member, Role } from '../src/schemas/member';
import type { Payload, SyncOperation } from '../src/schemas/sync';
import type { SyncTable } from '../src/schemas/tables';
import { UnitOfWork } from '../src/sync/unit-of-work';
import { buildUpsert, CLIENT_FIELDS, PRODUCT_FIELDS } from './operations';

/** An instant of the fixture's day. Its rows date from 08:00 and operations run at 18:00. */
export function getTimestamp(time: string) {
  return `2026-03-10T${time}:00.000Z`;
}

export const NOW = getTimestamp('18:00');
const CREATED_AT = getTimestamp('08:00');

function freezeDeeply<Value>(value: Value): Value {
  if (typeof value === 'object' && value) Object.values(Object.freeze(value)).forEach(freezeDeeply);
  return value;
}

/** A company with one scheduled order of `technicianA`. Rows are frozen, since rules are pure. */
export function createRuleFixture() {
  const request = createCompanySchema.parse({
    name: 'Aurora',
    taxId: '1',
    license: '2',
    phone: '3',
  });
  const rows = new UnitOfWork(createCompanyRow(request, randomUUID(), CREATED_AT));

  function addMember(role: Role, name: string) {
    const member: Member = {
      id: randomUUID(),
      companyId: rows.company.id,
      userId: randomUUID(),
      name,
      role,
      active: true,
      removedAt: null,
      updatedAt: CREATED_AT,
    };
    rows.setRow('members', member);
    return member;
  }

  function removeMember(member: Member, removedAt: string) {
    const removedMember = { ...member, active: false, removedAt };
    rows.setRow('members', removedMember);
    return removedMember;
  }

  /** Applies the operation's changes, and returns its `code`, or else its `outcome`. */
  function runOperation(
    actor: Member,
    operation: SyncOperation,
    context: Partial<OperationContext> = {},
  ) {
    const { changes, outcome, code } = applyOperation(freezeDeeply(operation), {
      rows,
      company: rows.company,
      actor,
      now: NOW,
      readOnlySince: null,
      createDocumentCode: () => createDocumentCode(randomBytes),
      ...context,
    });
    for (const change of changes) rows.applyChange(freezeDeeply(change));
    return code ?? outcome;
  }

  const admin = addMember('admin', 'Alice');
  const technicianA = addMember('technician', 'Carlos');

  function insertRow(table: SyncTable, payload: Payload) {
    const operation = buildUpsert(table, { updatedAt: CREATED_AT, ...payload });
    const outcome = runOperation(admin, operation);
    if (outcome !== 'applied') throw new Error(`${table} fixture row was not applied: ${outcome}`);
    return operation.rowId;
  }

  const schedule = {
    clientId: insertRow('clients', CLIENT_FIELDS),
    address: CLIENT_FIELDS.address,
    technicianId: technicianA.id,
    scheduledDate: '2026-03-10',
    scheduledTime: '09:00',
    serviceTypeIds: [
      insertRow('serviceTypes', {
        name: 'Desinsetização',
        defaultInstructions: 'Ventile o local.',
      }),
    ],
  };
  const orderId = insertRow('serviceOrders', schedule);

  return {
    rows,
    admin,
    attendant: addMember('attendant', 'Beatriz'),
    technicianA,
    technicianB: addMember('technician', 'Diego'),
    schedule,
    orderId,
    productId: insertRow('products', PRODUCT_FIELDS),
    pestId: insertRow('pests', { name: 'Ratazana', defaultWarrantyDays: 90 }),
    equipmentTypeId: insertRow('equipmentTypes', { name: 'Porta-isca' }),
    runOperation,
    insertRow,
    removeMember,
    getOrder: (id = orderId) => rows.getRow('serviceOrders', id)!,
  };
}
