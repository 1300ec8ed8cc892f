import type { PhotoSize } from '@hair/core/photos';
import { useEffect, useState } from 'react';
import type { Loan } from '../../ports/photos';
import { useService } from '../account';
import { photoService } from './service';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

interface Found {
  /** The thumbnail stands in for a full photo that is on its way. */
  uri?: string;
  /** It is not on this device, and could not be fetched just now. */
  awaited?: boolean;
}

/** Where a saved photo is. One that this device lacks is asked for until it arrives. */
export function usePhotoUri(id: string, size: PhotoSize): Found {
  const { show, fetch } = useService(photoService);
  const [found, setFound] = useState<Found>({});

  useEffect(() => {
    const loans: Loan[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let mounted = true;

    async function display(wanted: PhotoSize): Promise<boolean> {
      const loan = await show(id, wanted);
      if (!loan) return false;
      if (mounted) {
        loans.push(loan);
        setFound({ uri: loan.uri });
      } else {
        loan.release();
      }
      return true;
    }

    async function find(): Promise<boolean> {
      if (await display(size)) return true;
      if (size === 'full' && loans.length === 0) await display('thumb');
      return (await fetch(id, size)) && display(size);
    }

    async function look(waitMs: number) {
      const shown = await find().catch(() => false);
      if (shown || !mounted) return;
      setFound((before) => ({ ...before, awaited: true }));
      timer = setTimeout(() => void look(Math.min(2 * waitMs, LONGEST_WAIT_MS)), waitMs);
    }

    void look(FIRST_WAIT_MS);
    return () => {
      mounted = false;
      clearTimeout(timer);
      for (const loan of loans) loan.release();
    };
  }, [show, fetch, id, size]);

  return found;
}
