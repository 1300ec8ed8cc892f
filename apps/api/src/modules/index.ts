import type { Module } from '../module';
import { accountModule } from './account';
import { authModule } from './auth';
import { billingModule } from './billing';
import { catalogueModule } from './catalogue';
import { communityModule } from './community';
import { exportModule } from './export';
import { mediaModule } from './media';
import { moderationModule } from './moderation';
import { syncModule } from './sync';

/** Each stands on those before it, so their `erase` steps run last to first. */
export const modules: Module[] = [
  authModule,
  accountModule,
  syncModule,
  mediaModule,
  catalogueModule,
  communityModule,
  moderationModule,
  billingModule,
  exportModule,
];
