import type { Module } from '../../module';

export const billingModule: Module = {};
