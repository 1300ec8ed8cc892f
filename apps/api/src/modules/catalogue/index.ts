import type { Module } from '../../module';

export const catalogueModule: Module = {};
