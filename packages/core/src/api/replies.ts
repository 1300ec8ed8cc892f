import * as z from 'zod';

/** The reply of a route with nothing to return. A hotel Wi-Fi page's empty 200 cannot pass for it. */
export const okSchema = z.object({ ok: z.literal(true) });

/** The body of every refusal. `message` is written for her to read. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The body field that the message belongs under. */
  field: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
