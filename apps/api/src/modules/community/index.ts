import type { Module } from '../../module';

export const communityModule: Module = {};
