import { normalizeSearchText } from '../formats/search-text';
import { isValidTaxId, normalizeTaxId } from '../formats/tax-id';
import type { ClientFields } from '../schemas/client';

type ClientIdentity = Pick<ClientFields, 'name' | 'document' | 'address'>;

function getTaxIdKey({ document }: ClientIdentity): string | null {
  // Placeholders such as "000.000.000-00" and "isento" identify nobody.
  return document && isValidTaxId(document) ? normalizeTaxId(document) : null;
}

function getNameAndAddressKey({ name, address }: ClientIdentity): string {
  return [name, address].map((text) => normalizeSearchText(text).replaceAll(' ', '')).join('|');
}

/** Two clients are the same if their tax ids match or, lacking one, their names and addresses do. */
export class ClientDuplicateIndex {
  private readonly entriesByKey = new Map<string, { reference: string; hasTaxId: boolean }>();

  addClient(client: ClientIdentity, reference: string): void {
    const taxIdKey = getTaxIdKey(client);
    const entry = { reference, hasTaxId: taxIdKey !== null };
    if (taxIdKey) this.entriesByKey.set(taxIdKey, entry);
    this.entriesByKey.set(getNameAndAddressKey(client), entry);
  }

  /** The `reference` under which the same client was added, or null. */
  findDuplicate(client: ClientIdentity): string | null {
    const taxIdKey = getTaxIdKey(client);
    const taxIdMatch = taxIdKey && this.entriesByKey.get(taxIdKey);
    if (taxIdMatch) return taxIdMatch.reference;
    const nameMatch = this.entriesByKey.get(getNameAndAddressKey(client));
    return nameMatch && !(taxIdKey && nameMatch.hasTaxId) ? nameMatch.reference : null;
  }
}
