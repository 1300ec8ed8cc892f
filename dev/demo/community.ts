import { communityRoutes, type Target } from '@hair/core/community';
import { PHOTO_TYPE } from '@hair/core/photos';
import type { CurlPattern } from '@hair/core/profile';
import sharp from 'sharp';
import type { Demo } from '.';
import { DEMO_POSTS, type Writer } from './communityPosts';

const HOUR = 3_600_000;

const CURL_PATTERNS: Record<Writer, CurlPattern> = {
  imani: '4C',
  nia: '4A',
  zuri: '4C',
  maya: '3B',
  moderator: '4B',
  editor: '3C',
};

/** Fixed ids make a second run change nothing. */
const idOf = (post: number, part: number) =>
  `de300000-c000-4000-8000-${String(post * 100 + part).padStart(12, '0')}`;

/** A drawing of an afro at two lengths. */
function thenAndNow(): Promise<Buffer> {
  const portrait = (x: number, radius: number, backdrop: string) => {
    const curls = Array.from({ length: 22 }, (_, index) => {
      const angle = (index / 22) * 2 * Math.PI;
      return `<circle cx="${radius * Math.cos(angle)}" cy="${radius * Math.sin(angle) - radius / 3}" r="${radius / 5}"/>`;
    });
    return `<g transform="translate(${x} 420)">
      <rect x="-300" y="-420" width="600" height="760" fill="${backdrop}"/>
      <g fill="#2B1A14"><circle cy="${-radius / 3}" r="${radius}"/>${curls.join('')}</g>
      <rect x="-36" y="80" width="72" height="150" fill="#6B3F26"/>
      <ellipse cy="20" rx="92" ry="114" fill="#7D4B2E"/>
      <ellipse cy="360" rx="220" ry="160" fill="#5B2445"/></g>`;
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="760">
    ${portrait(300, 108, '#E8D5C0')}${portrait(900, 172, '#F0DDB4')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function loadCommunity({ context: { db, clock }, signIn }: Demo): Promise<void> {
  async function join(name: Writer) {
    const member = await signIn(name);
    await member.call(communityRoutes.acceptRules);
    return { ...member, curlPattern: CURL_PATTERNS[name] };
  }

  // The routes date everything now.
  const backdate = ({ kind, id }: Target, hoursAgo: number) =>
    db
      .updateTable(kind)
      .set({ createdAt: new Date(clock.now() - hoursAgo * HOUR) })
      .where('id', '=', id)
      .execute();

  for (const [number, { by, hoursAgo, pictured, replies, reports = [], ...text }] of DEMO_POSTS.entries()) {
    const author = await join(by);
    const post = { kind: 'posts', id: idOf(number, 0) } as const;
    const imageIds = pictured ? [idOf(number, 99)] : [];
    for (const imageId of imageIds) {
      const upload = { params: { ...post, imageId }, body: await thenAndNow() };
      await author.send(communityRoutes.uploadImage, { ...upload, headers: { 'content-type': PHOTO_TYPE } });
    }
    await author.call(communityRoutes.savePost, {
      params: post,
      body: { ...text, imageIds, curlPattern: author.curlPattern },
    });
    await backdate(post, hoursAgo);

    for (const [index, { by: replier, body, helpful }] of replies.entries()) {
      const { call, curlPattern } = await join(replier);
      const reply = { kind: 'replies', id: idOf(number, index + 1) } as const;
      await call(communityRoutes.saveReply, { params: reply, body: { postId: post.id, body, curlPattern } });
      if (helpful) await author.call(communityRoutes.markHelpful, { params: reply, body: { helpful } });
      await backdate(reply, hoursAgo * (1 - (index + 1) / 8));
    }

    for (const { by: reporter, ...body } of reports) {
      await (await join(reporter)).call(communityRoutes.report, { params: post, body });
    }
  }
}
