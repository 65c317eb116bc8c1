import { describeFirstIssue } from '../../rules/operations/payload';
import { MAX_CHILD_ROWS_PER_TABLE } from '../../schemas/limits';
import { type OperationResult, type SyncOperation, syncOperationSchema } from '../../schemas/sync';

// zod reports every element of a list before its length, which takes seconds on a huge list.
function hasOversizedList(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (Array.isArray(value) && value.length > MAX_CHILD_ROWS_PER_TABLE) return true;
  return Object.values(value).some(hasOversizedList);
}

/** The operation, or the result that rejects it without affecting the rest of its batch. */
export function parseOperation(input: unknown): SyncOperation | OperationResult {
  const { data: operation, error } = syncOperationSchema.safeParse(input);
  if (!operation) {
    const { id } = { ...(input as { id?: unknown }) };
    return {
      id: typeof id === 'string' ? id : '',
      outcome: 'rejected',
      code: 'invalid_payload',
      message: describeFirstIssue(error),
    };
  }
  if (!hasOversizedList(operation.payload)) return operation;
  return {
    id: operation.id,
    outcome: 'rejected',
    code: 'row_limit_exceeded',
    message: `a list in payload exceeds MAX_CHILD_ROWS_PER_TABLE (${MAX_CHILD_ROWS_PER_TABLE})`,
  };
}
