import { randomUUID } from 'node:crypto';
import { ROLES } from '@hair/core/accounts';
import { problemSchema } from '@hair/core/api';
import { afterAll, expect, test } from 'vitest';
import * as z from 'zod';
import { startTestApi } from '../support/api';

const api = await startTestApi();
afterAll(api.close);
const bystander = await api.signUp();

const ODD_VALUES = ['', 'nul\0byte', "'; --%_\\", '../../x', 'x'.repeat(3000), -1, 2 ** 53 - 1, null, [{}]];
const BROKEN_BODIES = ['', '{"cut":', 'null', '[]', '{"__proto__":{"role":"editor"}}'];

/** A value that is likely to pass the schema, so that an odd one beside it reaches the handler. */
function plausible(schema) {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return plausible(choice);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.type === 'object') {
    const entries = (schema.required ?? []).map((name) => [
      name,
      name === 'email' ? bystander.email : plausible(schema.properties[name]),
    ]);
    return Object.fromEntries(entries);
  }
  const values = { array: [], boolean: true, integer: 1, number: 1, string: randomUUID() };
  return values[schema.type] ?? null;
}

function inputsFor(route) {
  const parts = ['params', 'query', 'body'].filter((part) => route[part]);
  const schemas = parts.map((part) => [
    part,
    z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }),
  ]);
  const usual = Object.fromEntries(schemas.map(([part, schema]) => [part, plausible(schema)]));
  const odd = schemas.flatMap(([part, { properties = {} }]) =>
    Object.keys(properties).flatMap((name) =>
      ODD_VALUES.map((value) => ({ ...usual, [part]: { ...usual[part], [name]: value } })),
    ),
  );
  const broken = route.method === 'GET' ? [] : BROKEN_BODIES.map((body) => ({ ...usual, body }));
  return { usual, malformed: [...odd, ...broken] };
}

async function statusOf(caller, route, input) {
  const response = await caller.send(route, input);
  const text = await response.text();
  expect(response.status, JSON.stringify(input).slice(0, 300)).not.toBe(500);
  expect(text).not.toMatch(new RegExp(`${bystander.email}|${bystander.id}|argon2|node_modules`));
  if (!response.ok) problemSchema.strict().parse(JSON.parse(text));
  return response.status;
}

const routes = api.routes.map((route) => [`${route.method} ${route.path}`, route]);

test.each(routes.filter(([, route]) => route.access !== 'public'))(
  '%s admits only whom it names',
  async (_, route) => {
    const { usual } = inputsFor(route);
    expect(await statusOf(api, route, usual)).toBe(401);
    expect(await statusOf(api.as({ accessToken: bystander.refreshToken }), route, usual)).toBe(401);
    for (const role of ROLES) {
      const status = await statusOf(await api.signUp({ role }), route, usual);
      if (['member', role].includes(route.access)) expect(status).not.toBe(401);
      else expect(status).toBe(403);
    }
  },
);

test.each(routes)('%s explains malformed input', async (_, route) => {
  const caller = route.access === 'public' ? api : await api.signUp({ role: route.access });
  const { usual, malformed } = inputsFor(route);
  for (const input of [usual, ...malformed]) await statusOf(caller, route, input);
});

test('OpenAPI describes every route', async () => {
  const { paths } = await (await fetch(`${api.url}/api/openapi.json`)).json();
  for (const { method, path, summary } of api.routes) {
    expect(paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()].summary).toBe(summary);
  }
});
