export type StorageErrorCode = 'storage_full' | 'storage_unreadable' | 'storage_too_new';

export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Runs `access`, and converts a platform's failure to a StorageError that names `target`. */
export async function accessStorage<Result>(
  mode: 'read' | 'write',
  target: string,
  access: () => Promise<Result>,
): Promise<Result> {
  try {
    return await access();
  } catch (error) {
    throw new StorageError(
      mode === 'read' ? 'storage_unreadable' : 'storage_full',
      `cannot ${mode} ${target}: ${String(error)}`,
    );
  }
}
