import { authRoutes, type Member } from '@hair/core/accounts';
import { API_PREFIX, type Route } from '@hair/core/api';
import { syncRoute, type SyncRecord } from '@hair/core/sync';

/** A route, and what it answers to a request's body. */
export type Reply = [route: Route, answer: (body) => unknown];

const FREE_MEMBER: Member = {
  id: '5f0c2a52-7f0e-4c3b-9a55-2d1d6c1f4b7a',
  email: 'imani@example.com',
  emailConfirmed: true,
  displayName: 'Imani',
  role: 'member',
  createdAt: '2025-01-01T12:00:00.000Z',
  premiumUntil: null,
  lifetime: false,
};

const pattern = ({ path }: Route) => new RegExp(`^${API_PREFIX}${path.replace(/:\w+/g, '[^/]+')}$`);

/** Just enough of the API to sign up, stay signed in and sync. Requests and replies pass through the routes' own schemas. */
export function standInServer(changes: Partial<Member> | undefined, extraReplies: Reply[]) {
  const member = { ...FREE_MEMBER, ...changes };
  const pushed: SyncRecord[] = [];

  const signIn = () => ({ accessToken: 'access', refreshToken: 'refresh', member });

  function sync({ cursor, changes: records }) {
    pushed.push(...records);
    return {
      results: records.map(() => ({ status: 'accepted' })),
      records: [],
      cursor,
      remaining: 0,
      member,
    };
  }

  const replies: Reply[] = [
    ...extraReplies,
    [authRoutes.signUp, signIn],
    [authRoutes.refresh, signIn],
    [syncRoute, sync],
  ];

  async function fetch(url: string, { method, body }: RequestInit) {
    const reply = replies.find(
      ([route]) => route.method === method && pattern(route).test(new URL(url).pathname),
    );
    if (!reply) throw new TypeError('Network request failed');
    const [route, answer] = reply;
    return Response.json(answer(typeof body === 'string' ? route.body.parse(JSON.parse(body)) : body));
  }

  return { fetch, pushed };
}
