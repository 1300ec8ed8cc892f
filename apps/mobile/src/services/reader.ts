import type { Reader } from '@hair/core/labels';
import { accountService, useService } from './account';
import { lazy, useLazy } from './lazy';

export const readerService = accountService(() =>
  lazy(async () => (await import('@hair/core/labels')).createReader()),
);

/** The label reader, or undefined for the moment that it takes to load. */
export const useReader = (): Reader | undefined => useLazy(useService(readerService));
