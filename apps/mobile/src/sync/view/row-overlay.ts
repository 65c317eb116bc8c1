import { applyOperation } from '@suindara/shared/rules/apply-operation';
import type { OperationEffect, RowChange } from '@suindara/shared/rules/operations/effects';
import { type RowLookup, RowSet } from '@suindara/shared/rules/row-set';
import type { Company } from '@suindara/shared/schemas/company';
import type { Member } from '@suindara/shared/schemas/member';
import type { SyncOperation } from '@suindara/shared/schemas/sync';
import type { RootRow, RootRows, RootTable } from '@suindara/shared/schemas/tables';

interface Evaluation {
  effect: OperationEffect;
  company: Company;
  actor: Member;
  reads: [table: RootTable, id: string, row: RootRow | undefined][];
}

// The queue is replayed whenever a confirmed row changes. Reusing the effect of an operation whose
// inputs are the same objects makes that cheap, and keeps the references of its rows.
const evaluationsByOperation = new WeakMap<SyncOperation, Evaluation>();

/** The result of applying operations on top of rows that stay unchanged. */
export class RowOverlay implements RowLookup {
  company: Company;
  readonly changedRows = new RowSet();
  private readonly baseRows: RowLookup;
  private readonly actor: Member;

  constructor(baseRows: RowLookup, company: Company, actor: Member) {
    this.baseRows = baseRows;
    this.company = company;
    this.actor = actor;
  }

  getRow<Table extends RootTable>(table: Table, id: string): RootRows[Table] | undefined {
    return this.changedRows.getRow(table, id) ?? this.baseRows.getRow(table, id);
  }

  /** Applies a new operation, which a read-only company may refuse. */
  applyOperation(operation: SyncOperation, readOnlySince: string | null): OperationEffect {
    return this.commitEffect(this.evaluateOperation(operation, readOnlySince).effect);
  }

  /** Applies a queued operation. One that the rows now refuse has no effect. */
  replayOperation(operation: SyncOperation): void {
    let evaluation = evaluationsByOperation.get(operation);
    if (!evaluation || !this.hasSameInputs(evaluation)) {
      evaluation = this.evaluateOperation(operation, null);
      evaluationsByOperation.set(operation, evaluation);
    }
    this.commitEffect(evaluation.effect);
  }

  applyChanges(changes: readonly RowChange[]): void {
    for (const change of changes) {
      if (change.table === 'companies') this.company = change.row;
      else this.changedRows.setRow(change.table, change.row);
    }
  }

  private commitEffect(effect: OperationEffect): OperationEffect {
    if (effect.outcome === 'applied') this.applyChanges(effect.changes);
    return effect;
  }

  private hasSameInputs({ company, actor, reads }: Evaluation): boolean {
    return (
      company === this.company &&
      actor === this.actor &&
      reads.every(([table, id, row]) => this.getRow(table, id) === row)
    );
  }

  private evaluateOperation(operation: SyncOperation, readOnlySince: string | null): Evaluation {
    const { company, actor } = this;
    const reads: Evaluation['reads'] = [];
    const effect = applyOperation(operation, {
      rows: {
        getRow: (table, id) => {
          const row = this.getRow(table, id);
          reads.push([table, id, row]);
          return row;
        },
        // The app's operations name their order, and only the server can tell a duplicate key.
        findOrderByKey: () => undefined,
      },
      company,
      actor,
      now: operation.payload.updatedAt as string,
      readOnlySince,
      // A new order has its code from the save. An empty one rejects an edit of a removed order.
      createDocumentCode: () => '',
    });
    return { effect, company, actor, reads };
  }
}
