import { EXPORT_TYPE, exportFileName, exportRoutes } from '@hair/core/export';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { HOUR, MINUTE } from '../../durations';
import { FileReply, forbidden, handle, type Endpoint } from '../../http';
import type { RateLimit } from '../../rateLimiter';
import { toMember } from '../account/members';
import { exportFiles } from './files';
import { zip } from './zip';

const PURPOSE = 'export-link';
/** The time to begin a download in. One that has begun may take as long as it needs. */
const LINK_LIFE = 5 * MINUTE;

const LINKS: RateLimit = { name: 'export-links', max: 10, window: HOUR, message: 'That’s a lot of exports.' };
/** A link works more than once, because a browser may hand it to a download manager. */
const DOWNLOADS: RateLimit = { ...LINKS, name: 'export-downloads', max: 3 * LINKS.max };

const deadLink = () => forbidden('This link no longer works. Start the export again from the app.');

/** A link names a sign-in, so it dies when she signs out or deletes her account. */
const signedInMember = (db: Db, signInId: string) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .selectAll('users')
    .where('signIns.id', '=', signInId)
    .executeTakeFirstOrThrow(deadLink)
    .then(toMember);

export function routes(context: Context): Endpoint[] {
  const { db, signer, clock, limits } = context;
  return [
    handle(exportRoutes.link, async ({ member, signInId, body: { today } }) => {
      await limits.take(LINKS, member.id);
      const expires = clock.now() + LINK_LIFE;
      const signature = signer.sign(PURPOSE, `${signInId} ${expires}`);
      const query = new URLSearchParams({ today, signIn: signInId, expires: String(expires), signature });
      return { path: `${exportRoutes.file.path}?${query.toString()}` };
    }),

    handle(exportRoutes.file, async ({ query: { today, signIn, expires, signature } }) => {
      if (!signer.verify(PURPOSE, `${signIn} ${expires}`, signature) || expires <= clock.now())
        throw deadLink();
      const member = await signedInMember(db, signIn);
      await limits.take(DOWNLOADS, member.id);

      async function* files() {
        yield* exportFiles(context, member);
        // If her account went meanwhile, so did photos. The download must then fail, and not look whole.
        await signedInMember(db, signIn);
      }
      return new FileReply(zip(files()), {
        'content-type': EXPORT_TYPE,
        'content-disposition': `attachment; filename="${exportFileName(today)}"`,
      });
    }),
  ];
}
