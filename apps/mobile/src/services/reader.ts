import type { Reader } from '@hair/core/labels';
import { useService, type AccountService } from './account';
import { catalogueService } from './catalogue';
import { useLazy, type Lazy } from './lazy';

export const readerService: AccountService<Lazy<Reader>> = (account, platform) =>
  catalogueService(account, platform).reader;

/** The label reader, or undefined for the moment that it takes to load. An editor's change gives a new one. */
export const useReader = (): Reader | undefined => useLazy(useService(readerService));
