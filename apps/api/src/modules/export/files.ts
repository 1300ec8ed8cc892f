import type { Member } from '@hair/core/accounts';
import { OPEN_BEAUTY_FACTS_CREDIT } from '@hair/core/catalogue';
import type { Context } from '../../context';
import { openPhoto } from '../media';
import { readHerData } from './herData';
import { SPREADSHEETS } from './spreadsheets';
import type { ZipEntry } from './zip';

const README = `Your data from Natural Hair Care Tracker

tables   Spreadsheets for Excel, Numbers or Google Sheets.
photos   Your growth, style and post photos, named by date.
data     Every record in full, as JSON, for another app to read.

In the spreadsheets, a leading apostrophe keeps text such as a barcode from being
read as a number or a formula. The JSON has your words exactly as you wrote them.

For products you found in the catalogue:
${OPEN_BEAUTY_FACTS_CREDIT}
`;

const json = (name: string, value: unknown): ZipEntry => ({
  name: `data/${name}.json`,
  content: JSON.stringify(value, null, 2),
});

/** Returns only the list of photos, so that her records are let go before the long part of the download. */
async function* textFiles(context: Context, member: Member) {
  const her = await readHerData(context, member);
  const { records, purchases, community, submissions, photos } = her;
  const posts = community.posts.map((post) => ({ ...post, images: post.images.map(({ file }) => file) }));

  yield { name: 'README.txt', content: README };
  yield json('account', { ...member, purchases });
  yield json('records', records);
  yield json('community', { ...community, posts, submissions });
  for (const [name, write] of Object.entries(SPREADSHEETS)) {
    yield { name: `tables/${name}.csv`, content: write(her) };
  }
  return [...photos.values(), ...community.posts.flatMap(({ images }) => images)];
}

/** The files of her export, each made or opened when it is asked for. */
export async function* exportFiles(context: Context, member: Member): AsyncGenerator<ZipEntry> {
  const photos = yield* textFiles(context, member);
  for (const photo of photos) {
    const opened = await openPhoto(context, photo);
    // She may delete a photo while the download runs.
    if (opened) yield { name: photo.file, content: opened.stream };
  }
}
