import type { AccountTables } from '../modules/account/tables';
import type { AuthTables } from '../modules/auth/tables';
import type { BillingTables } from '../modules/billing/tables';
import type { CatalogueTables } from '../modules/catalogue/tables';
import type { CommunityTables } from '../modules/community/tables';
import type { MediaTables } from '../modules/media/tables';
import type { SyncTables } from '../modules/sync/tables';

/** Tables and columns are camelCase here and snake_case in SQL. Keys inside JSON are left alone. */
export interface Tables
  extends
    AccountTables,
    AuthTables,
    SyncTables,
    MediaTables,
    CatalogueTables,
    CommunityTables,
    BillingTables {
  jobs: { id: string; name: string; payload: unknown; attempts: number; runAt: Date };
  rateCounters: { key: string; count: number; resetsAt: Date };
}
