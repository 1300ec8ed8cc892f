import type { Role } from '@hair/core/accounts';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    emailConfirmed: Generated<boolean>;
    passwordHash: string;
    displayName: string;
    role: Generated<Role>;
    createdAt: Generated<Date>;
    premiumUntil: Date | null;
    lifetime: Generated<boolean>;
  };
  deletedAccounts: { marker: string };
}
