/** The code that Node, PostgreSQL and Fastify put on their errors, or '' when there is none. */
export const errorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : '';
