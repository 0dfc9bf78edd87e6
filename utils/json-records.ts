export type JsonRecord = Record<string, unknown>;

export function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Lists every object in a JSON value, at any depth. */
export function listRecords(value: unknown): JsonRecord[] {
  if (Array.isArray(value)) return value.flatMap(listRecords);
  return isRecord(value) ? [value, ...listRecords(Object.values(value))] : [];
}

/**
 * Copies a JSON value with transform applied to every object, outermost first. An object for which
 * transform returns undefined is removed.
 */
export function mapRecords(
  value: unknown,
  transform: (record: JsonRecord) => JsonRecord | undefined,
): unknown {
  if (Array.isArray(value))
    return value.flatMap((item) => (isRecord(item) ? (mapRecords(item, transform) ?? []) : [item]));
  if (!isRecord(value)) return value;

  const record = transform(value);
  if (!record) return undefined;
  return Object.fromEntries(
    Object.entries(record).map(([key, child]) => [key, mapRecords(child, transform)]),
  );
}
