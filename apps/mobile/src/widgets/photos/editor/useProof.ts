import { PHOTO_SIDES, type Cover } from '@hair/core/photos';
import { useEffect, useMemo, useState } from 'react';
import type { Print } from '../../../ports/photos';
import { usePlatform } from '../../../services/app';
import { lazy } from '../../../services/lazy';
import { printed } from '../../../services/photos/pipeline';
import { useFeedback } from '../../../ui';

/** Long enough for a run of taps to share one drawing. */
const PAUSE_MS = 150;

/** The file that would be saved, drawn again whenever the covers change. */
export function useProof(print: Print, covers: readonly Cover[]) {
  const { darkroom } = usePlatform().photos;
  const { fail } = useFeedback();
  const [drawn, setDrawn] = useState({ before: print, latest: print });

  const proof = useMemo(
    () =>
      lazy(async () =>
        covers.length === 0
          ? print
          : printed(await darkroom.develop(print.bytes, { covers, longestSide: PHOTO_SIDES.full })),
      ),
    [darkroom, print, covers],
  );

  useEffect(() => {
    const timer = setTimeout(() => void proof.load().catch(fail), PAUSE_MS);
    const stop = proof.subscribe(() =>
      setDrawn(({ latest }) => ({ before: latest, latest: proof.get() ?? latest })),
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [proof, fail]);

  return { ...drawn, stale: proof.get() !== drawn.latest, settle: proof.load };
}
