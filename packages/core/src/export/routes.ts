import * as z from 'zod';
import { route } from '../api';
import { daySchema, type Day } from '../calendar';

export const EXPORT_TYPE = 'application/zip';

export const exportFileName = (today: Day): string => `natural-hair-care-${today}.zip`;

export const exportRoutes = {
  link: route({
    method: 'POST',
    path: '/export',
    access: 'member',
    summary: 'A signed, short-lived path to a ZIP of all her data',
    body: z.object({ today: daySchema }),
    response: z.object({ path: z.string() }),
  }),
  file: route({
    method: 'GET',
    path: '/export/file',
    access: 'public',
    summary: 'The ZIP that a signed path names, streamed as it is made',
    query: z.object({
      today: daySchema,
      signIn: z.uuid(),
      expires: z.coerce.number().int(),
      signature: z.string(),
    }),
    response: z.unknown(),
  }),
};
