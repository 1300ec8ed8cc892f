import { okSchema, route } from '@hair/core/api';
import { expect, test, vi } from 'vitest';
import { UnreachableError } from '../errors';
import { createApi } from './api';

const search = route({
  method: 'PUT',
  path: '/things/:id',
  access: 'public',
  summary: '',
  response: okSchema,
});
const apiOver = (fetch) =>
  createApi({ serverUrl: 'https://hair.example/', fetch }, new AbortController().signal);

test('her text stays text in a path and a query, and a file goes as bytes', async () => {
  const fetch = vi.fn(async () => Response.json({ ok: true }));
  const bytes = new Uint8Array([1, 2]);
  const query = { q: 'oil & 100%\ud83d', page: 0, topic: undefined };
  await apiOver(fetch).upload(search, { params: { id: 'a/b?' }, query }, { bytes, type: 'image/jpeg' });

  expect(fetch).toHaveBeenCalledWith(
    'https://hair.example/api/things/a%2Fb%3F?q=oil%20%26%20100%25&page=0',
    expect.objectContaining({ body: bytes, headers: { 'content-type': 'image/jpeg' } }),
  );
});

test('a request that hangs ends at its timeout, or when its caller gives up', async () => {
  const api = apiOver(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await expect(api.call(search, {}, { timeoutMs: 0 })).rejects.toThrow(UnreachableError);

  const caller = new AbortController();
  const call = api.call(search, {}, { signal: caller.signal });
  caller.abort();
  await expect(call).rejects.toThrow(UnreachableError);
});
