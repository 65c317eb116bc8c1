export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key) => Result,
): Record<Key, Result> {
  const entries = Object.entries(record) as [Key, Value][];
  return Object.fromEntries(entries.map(([key, value]) => [key, mapValue(value, key)])) as Record<
    Key,
    Result
  >;
}
