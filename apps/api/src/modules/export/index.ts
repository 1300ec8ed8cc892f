import type { Module } from '../../module';

export const exportModule: Module = {};
