import type { Account } from '@hair/client';
import { EXPORT_TYPE, exportFileName, exportRoutes } from '@hair/core/export';
import { photoRoutes } from '@hair/core/photos';
import { count } from '@hair/core/text';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../services/account';
import { usePlatform } from '../../services/app';
import { describeError } from '../../services/errors';
import { useToday } from '../../services/time';
import { useFeedback } from '../../ui';

type ExportState =
  | { step: 'idle' | 'syncing' | 'shared' | 'downloading' }
  | { step: 'fetching'; bytes: number }
  | { step: 'failed'; message: string };

/** Syncs, then says what the server still lacks, if anything. Rejects if the server cannot be reached. */
async function findUnsent({ sync, api }: Account): Promise<string | undefined> {
  const { waiting, refused } = await sync.now();
  const { awaited } = await api.call(photoRoutes.inventory, {});
  const here = waiting + refused.length;
  if (here > 0) return `${count(here, 'change')} on this device couldn’t be sent`;
  if (awaited.length > 0) return `${count(awaited.length, 'photo has', 'photos have')} yet to be uploaded`;
  return undefined;
}

export function useExport() {
  const account = useAccount();
  const { device } = usePlatform();
  const { confirm } = useFeedback();
  const today = useToday();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const current = useRef<AbortController>(undefined);

  // Otherwise the share sheet would open over another screen, or after she has signed out.
  useEffect(() => () => current.current?.abort(), []);

  async function run(signal: AbortSignal, show: (state: ExportState) => void): Promise<ExportState> {
    show({ step: 'syncing' });
    const unsent = await findUnsent(account);
    signal.throwIfAborted();
    if (unsent !== undefined) {
      const message = `${unsent}, and won’t be in this export.`;
      if (!(await confirm({ title: 'Not everything has synced', message, confirm: 'Export anyway' }))) {
        return { step: 'idle' };
      }
    }

    const { path } = await account.api.call(exportRoutes.link, { body: { today } }, { signal });
    const onProgress = (bytes: number) => show({ step: 'fetching', bytes });
    onProgress(0);
    const url = account.api.baseUrl + path;
    return {
      step: await device.shareDownload({
        name: exportFileName(today),
        type: EXPORT_TYPE,
        url,
        onProgress,
        signal,
      }),
    };
  }

  async function start() {
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    const show = (next: ExportState) => {
      if (!signal.aborted) setState(next);
    };
    const release = device.keepAwake();
    try {
      show(await run(signal, show));
    } catch (error) {
      if (!signal.aborted) show({ step: 'failed', message: describeError(error) });
    } finally {
      release();
    }
  }

  function cancel() {
    current.current?.abort();
    setState({ step: 'idle' });
  }

  return { state, start, cancel };
}
