import type { MediaOwner } from '@suindara/shared/rules/media-access';
import { IndexedRowSet } from '@suindara/shared/rules/row-set';
import { getSubscriptionStatus } from '@suindara/shared/rules/subscription';
import type { Invite } from '@suindara/shared/schemas/account';
import type { Company } from '@suindara/shared/schemas/company';
import type { User } from '@suindara/shared/schemas/member';
import type { RootRow, RootRows, RootTable } from '@suindara/shared/schemas/tables';
import type { OperationReceipt } from '@suindara/shared/sync/sync-store';

export interface StoredCompany {
  row: Company;
  syncVersion: number;
  syncEpoch: string;
  lastOrderNumber: number;
  mediaOwners: Map<string, MediaOwner>;
  mediaFiles: Map<string, Uint8Array>;
}

interface StoredInvite extends Invite {
  companyId: string;
  usedBy: string | null;
  isRevoked: boolean;
}

export function toCompany({ row }: StoredCompany, now: string): Company {
  return { ...row, subscriptionStatus: getSubscriptionStatus(row, now) };
}

/** The state of the in-memory server. */
export class MemoryDatabase {
  readonly usersByEmail = new Map<string, User>();
  readonly usersByToken = new Map<string, User>();
  readonly signInCodesByEmail = new Map<
    string,
    { code: string; expiresAt: string; isUsed: boolean }
  >();
  readonly invitesByCode = new Map<string, StoredInvite>();
  readonly companies = new Map<string, StoredCompany>();
  readonly rows = new IndexedRowSet();
  /** By `<memberId>:<operationId>`. */
  readonly operationReceipts = new Map<string, OperationReceipt>();
  /** By `<technicianId>:<clientId>`. */
  readonly assignmentVersions = new Map<string, number>();
  private readonly versionsByRow = new WeakMap<RootRow, number>();

  getCompany(companyId: string): StoredCompany {
    const company = this.companies.get(companyId);
    if (!company) throw new RangeError(`company ${companyId} does not exist`);
    return company;
  }

  listCompanyRows<Table extends RootTable>(table: Table, companyId: string): RootRows[Table][] {
    return this.rows.listRows(table).filter((row) => row.companyId === companyId);
  }

  /** Stamps each row with the next version of its company. */
  saveRows<Table extends RootTable>(table: Table, rows: readonly RootRows[Table][]): void {
    for (const row of rows) {
      this.rows.setRow(table, row);
      this.versionsByRow.set(row, ++this.getCompany(row.companyId).syncVersion);
    }
  }

  getRowVersion(row: RootRow): number {
    return this.versionsByRow.get(row) ?? 0;
  }
}
