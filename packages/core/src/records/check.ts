import { storable } from '../text';
import { isKind, recordSchemas, type RecordData } from './kinds';
import { withUnknownFields } from './unknownFields';

/** In characters of JSON: ten times the longest label. */
const MAX_RECORD_SIZE = 200_000;
const MAX_DEPTH = 16;

export const MALFORMED_RECORD = 'Part of this entry isn’t in a form we can save. Check it and try again.';
const TOO_LARGE = 'This entry is too large to save. Shorten it and try again.';

export type CheckedData = { ok: true; data: RecordData; size: number } | { ok: false; reason: string };

function isStorable(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return storable(value) === value;
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < MAX_DEPTH &&
    Object.entries(value).every(([key, inner]) => isStorable(key, depth) && isStorable(inner, depth + 1))
  );
}

/**
 * The one gate for a record's data, on the device and on the server. Fields that this version doesn't
 * know are taken from `unknownFrom` alone, and a kind that it doesn't know passes as it is.
 */
export function checkData(kind: string, input: RecordData, unknownFrom: RecordData | undefined): CheckedData {
  let data = input;
  if (isKind(kind)) {
    // A message in the schema wins over this one, which only replaces zod's own wording.
    const parsed = recordSchemas[kind].safeParse(input, { error: () => MALFORMED_RECORD });
    if (!parsed.success) return { ok: false, reason: parsed.error.issues[0]?.message ?? MALFORMED_RECORD };
    data = withUnknownFields(recordSchemas[kind], parsed.data, unknownFrom) as RecordData;
  }
  if (!isStorable(data, 0)) return { ok: false, reason: MALFORMED_RECORD };
  const size = JSON.stringify(data).length;
  return size > MAX_RECORD_SIZE ? { ok: false, reason: TOO_LARGE } : { ok: true, data, size };
}
