import type { Module } from '../../module';

export const syncModule: Module = {};
