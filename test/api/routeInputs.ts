import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { picture } from '../community/helpers';

const PARTS = ['params', 'query', 'body'];
const ODD_VALUES = ['', 'nul\0byte', "'; --%_\\", '../../x', 'x'.repeat(3000), -1, 2 ** 53 - 1, null, [{}]];
const BROKEN_BODIES = ['', '{"cut":', 'null', '[]', '{"__proto__":{"role":"editor"}}'];
const PHOTO = { body: await picture(), headers: { 'content-type': 'image/jpeg' } };

function plausible(schema, known) {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return plausible(choice, known);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.type === 'object') {
    const { properties = {}, required = [] } = schema;
    const names = Object.keys(properties).filter((name) => required.includes(name) || name in known);
    return Object.fromEntries(names.map((name) => [name, known[name] ?? plausible(properties[name], known)]));
  }
  const values = { array: [], boolean: true, integer: 1, number: 1, string: randomUUID() };
  return values[schema.type] ?? null;
}

const schemasOf = (route) =>
  PARTS.filter((part) => route[part]).map((part) => [
    part,
    z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }),
  ]);

/** For each set of values by field name, the input that it makes, if that is new and passes the route's schemas. */
export function validInputs(route, sets, takesPhoto) {
  const schemas = schemasOf(route);
  const fields = schemas.flatMap(([, { properties = {} }]) => Object.keys(properties));
  const distinct = new Map(sets.map((known) => [JSON.stringify(fields.map((name) => known[name])), known]));
  return [...distinct.values()]
    .map((known) => Object.fromEntries(schemas.map(([part, schema]) => [part, plausible(schema, known)])))
    .filter((input) => schemas.every(([part]) => route[part].safeParse(input[part]).success))
    .map((input) => (takesPhoto ? { ...input, ...PHOTO } : input));
}

/** A valid input with one field at a time made odd, so that whatever the schema allows reaches the handler. */
export function malformedInputs(route, valid) {
  const odd = schemasOf(route).flatMap(([part, { properties = {} }]) =>
    Object.keys(properties).flatMap((name) =>
      ODD_VALUES.map((value) => ({ ...valid, [part]: { ...valid[part], [name]: value } })),
    ),
  );
  const broken = route.method === 'GET' ? [] : BROKEN_BODIES.map((body) => ({ ...valid, body }));
  return [...odd, ...broken];
}
