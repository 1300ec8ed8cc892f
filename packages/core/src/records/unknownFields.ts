import * as z from 'zod';
import type { RecordData } from './kinds';

const isObject = (value: unknown): value is RecordData =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** What makes a list item the same item after an edit: its id or, lacking one, all its known fields. */
function identityOf(schema: z.core.$ZodType, item: unknown): unknown {
  if (schema instanceof z.ZodObject && 'id' in schema.shape && isObject(item)) return item.id;
  return JSON.stringify(z.safeParse(schema, item).data);
}

/** Parsing drops the fields that a newer app wrote. This copies them from `source` into `parsed`, at any depth. */
export function withUnknownFields(schema: z.core.$ZodType, parsed: unknown, source: unknown): unknown {
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    return withUnknownFields(schema.unwrap(), parsed, source);
  }
  if (schema instanceof z.ZodObject && isObject(parsed) && isObject(source)) {
    const shape: z.core.$ZodShape = schema.shape;
    const whole = { ...parsed };
    for (const [field, value] of Object.entries(source)) {
      const known = Object.hasOwn(shape, field) ? shape[field] : undefined;
      if (!known) whole[field] = value;
      else if (typeof parsed[field] === 'object')
        whole[field] = withUnknownFields(known, parsed[field], value);
    }
    return whole;
  }
  if (
    schema instanceof z.ZodArray &&
    Array.isArray(parsed) &&
    Array.isArray(source) &&
    source.some(isObject)
  ) {
    const unmatched = source.map((item: unknown) => ({ item, identity: identityOf(schema.element, item) }));
    return parsed.map((item: unknown) => {
      const identity = identityOf(schema.element, item);
      const at = unmatched.findIndex((candidate) => candidate.identity === identity);
      return at < 0 ? item : withUnknownFields(schema.element, item, unmatched.splice(at, 1)[0]?.item);
    });
  }
  return parsed;
}
