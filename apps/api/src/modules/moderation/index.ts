import type { Module } from '../../module';

export const moderationModule: Module = {};
