import type {z} from 'zod';

const MAX_VALUE_LENGTH = 40;

/** An entry of a backup file that is not imported. */
export interface SkippedEntry {
  section:
    | 'receipts'
    | 'stores'
    | 'pendingPhotos'
    | 'photos'
    | 'reminderSettings'
    | 'appSettings';
  /** The entry's index in its section. */
  index: number;
  cause:
    | 'invalidEntry'
    | 'missingField'
    | 'invalidField'
    | 'conflictingField'
    | 'duplicateId';
  field?: string;
  /** The start of the field's value, as JSON. */
  value?: string;
}

interface ParsedEntries<Value> {
  valueByIndex: Map<number, Value>;
  skippedEntries: SkippedEntry[];
}

function formatValue(value: unknown): string {
  const json = JSON.stringify(value);
  return json.length > MAX_VALUE_LENGTH
    ? `${json.slice(0, MAX_VALUE_LENGTH)}…`
    : json;
}

function describeIssue(
  {path, code}: z.core.$ZodIssue,
  entry: unknown,
): Pick<SkippedEntry, 'cause' | 'field' | 'value'> {
  if (path.length === 0) {
    return {cause: 'invalidEntry'};
  }
  const field = String(path[0]);
  const value = (entry as Record<string, unknown>)[field] ?? null;
  if (value === null) {
    return {cause: 'missingField', field};
  }
  return {
    cause: code === 'custom' ? 'conflictingField' : 'invalidField',
    field,
    value: formatValue(value),
  };
}

/** Validates each of `entries` on its own, and reports the first issue of each invalid one. */
export function parseEntries<Value>(
  section: SkippedEntry['section'],
  entries: unknown[],
  schema: z.ZodType<Value>,
): ParsedEntries<Value> {
  const valueByIndex = new Map<number, Value>();
  const skippedEntries: SkippedEntry[] = [];
  entries.forEach((entry, index) => {
    const result = schema.safeParse(entry);
    if (result.success) {
      valueByIndex.set(index, result.data);
    } else {
      const issue = describeIssue(result.error.issues[0], entry);
      skippedEntries.push({section, index, ...issue});
    }
  });
  return {valueByIndex, skippedEntries};
}

/** Like `parseEntries`, and keeps one record per id: the one updated last, or else the first. */
export function parseRecords<Value extends {id: string; updatedAt?: string}>(
  section: SkippedEntry['section'],
  entries: unknown[],
  schema: z.ZodType<Value>,
): {records: Value[]; skippedEntries: SkippedEntry[]} {
  const {valueByIndex, skippedEntries} = parseEntries(section, entries, schema);
  const keptById = new Map<string, {index: number; record: Value}>();
  for (const [index, record] of valueByIndex) {
    const kept = keptById.get(record.id);
    if (kept === undefined) {
      keptById.set(record.id, {index, record});
    } else if ((record.updatedAt ?? '') > (kept.record.updatedAt ?? '')) {
      keptById.set(record.id, {index, record});
      skippedEntries.push({section, index: kept.index, cause: 'duplicateId'});
    } else {
      skippedEntries.push({section, index, cause: 'duplicateId'});
    }
  }
  return {
    records: [...keptById.values()].map(({record}) => record),
    skippedEntries: skippedEntries.sort(
      (first, second) => first.index - second.index,
    ),
  };
}
