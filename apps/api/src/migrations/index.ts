import * as accounts from './001-accounts';
import * as sync from './002-sync';
import * as media from './003-media';
import * as catalogue from './004-catalogue';
import * as community from './005-community';
import * as billing from './006-billing';

export const migrations = {
  '001-accounts': accounts,
  '002-sync': sync,
  '003-media': media,
  '004-catalogue': catalogue,
  '005-community': community,
  '006-billing': billing,
};
