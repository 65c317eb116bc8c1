/** A set of keys that is scanned once per distinct prefix. */
export class KeyIndex {
  private readonly keysByPrefix = new Map<string, Set<string>>();
  private readonly allKeys: Set<string>;

  constructor(keys: readonly string[]) {
    this.allKeys = new Set(keys);
    this.keysByPrefix.set('', this.allKeys);
  }

  listKeys(prefix: string): string[] {
    const keys =
      this.keysByPrefix.get(prefix) ??
      new Set([...this.allKeys].filter((key) => key.startsWith(prefix)));
    this.keysByPrefix.set(prefix, keys);
    return [...keys];
  }

  applyChange(change: 'add' | 'delete', changedKeys: readonly string[]): void {
    for (const [prefix, keys] of this.keysByPrefix) {
      for (const key of changedKeys) if (key.startsWith(prefix)) keys[change](key);
    }
  }
}
