import type { OrderChildren } from '../schemas/order-children';

export type FinishRequirement = 'productOrEquipment' | 'clientSignature';

export function listMissingFinishRequirements(children: OrderChildren): FinishRequirement[] {
  const missingRequirements: FinishRequirement[] = [];
  if (children.productApplications.length + children.equipmentInstalls.length === 0) {
    missingRequirements.push('productOrEquipment');
  }
  if (children.signatures.length === 0) missingRequirements.push('clientSignature');
  return missingRequirements;
}
