import { createAccount, hashPassword, type Context } from '@hair/api';

const PASSWORD = 'wash day sunday';
const DAYS_A_MEMBER = 400;

/** The ids are fixed, so that demo data finds each of them whatever she has since changed. */
export const DEMO_MEMBERS = {
  imani: { id: 'de300000-0000-4000-8000-000000000001', displayName: 'Imani', role: 'member', lifetime: true },
  nia: { id: 'de300000-0000-4000-8000-000000000002', displayName: 'Nia', role: 'member' },
  zuri: { id: 'de300000-0000-4000-8000-000000000003', displayName: 'Zuri', role: 'member' },
  maya: { id: 'de300000-0000-4000-8000-000000000004', displayName: 'Maya', role: 'member' },
  moderator: { id: 'de300000-0000-4000-8000-000000000005', displayName: 'Simone', role: 'moderator' },
  editor: { id: 'de300000-0000-4000-8000-000000000006', displayName: 'Adaeze', role: 'editor' },
} as const;

const emailOf = (name: string) => `${name}@example.com`;

export async function loadMembers({ context }: { context: Context }): Promise<void> {
  const { db, clock } = context;
  const passwordHash = await hashPassword(PASSWORD);
  const createdAt = new Date(clock.now() - DAYS_A_MEMBER * 86_400_000);

  for (const [name, member] of Object.entries(DEMO_MEMBERS)) {
    if (await db.selectFrom('users').select('id').where('id', '=', member.id).executeTakeFirst()) continue;
    await createAccount(db, {
      ...member,
      email: emailOf(name),
      emailConfirmed: true,
      passwordHash,
      createdAt,
    });
  }
}

export function describeDemoSignIns(): string {
  const rows = Object.entries(DEMO_MEMBERS).map(([name, member]) => {
    const plan = 'lifetime' in member ? 'Premium' : 'free';
    return `  ${emailOf(name).padEnd(24)}${member.role === 'member' ? `${plan} member` : member.role}`;
  });
  return [`Demo sign-ins, all with the password: ${PASSWORD}`, '', ...rows].join('\n');
}
