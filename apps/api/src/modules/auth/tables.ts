import type { Generated } from 'kysely';

export type CodePurpose = 'reset' | 'confirm';

export interface AuthTables {
  signIns: { id: string; userId: string; tokenHash: string; expiresAt: Date };
  mailedCodes: {
    id: string;
    userId: string;
    purpose: CodePurpose;
    /** Where the code goes, which for a change of address is not yet hers. */
    email: string;
    /** Null until the mail is sent. */
    codeHash: string | null;
    tries: Generated<number>;
    expiresAt: Date;
  };
}
