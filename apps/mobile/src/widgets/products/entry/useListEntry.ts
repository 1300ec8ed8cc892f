import { joinLabelTexts } from '@hair/core/recognition';
import { useEffect, useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CameraDeniedError, type PhotoSource } from '../../../ports/photos';
import { useService } from '../../../services/account';
import { usePlatform } from '../../../services/app';
import { readerService } from '../../../services/reader';
import { useLabelPhoto, type LabelPhoto } from '../../photos/useLabelPhoto';

interface ListValues {
  ingredientText: string;
}

type PhotoProblem = 'denied' | 'blank' | 'failed';

/** A form's ingredient list, which she can type or fill from photos. Render `editor` anywhere in the screen. */
export function useListEntry<Values extends ListValues>(wholeForm: Control<Values, unknown, Values>) {
  // Only its list is touched, whatever else it holds.
  const control = wholeForm as unknown as Control<ListValues>;
  const { readers } = usePlatform();
  const reader = useService(readerService);
  const { pick, editor } = useLabelPhoto();
  const { field } = useController({ control, name: 'ingredientText' });
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<PhotoProblem>();
  const job = useRef<AbortController>(null);
  const outcome = useRef<Promise<boolean>>(null);
  const photographed = useRef('');
  const text = field.value;
  const setText: (text: string) => void = field.onChange;

  const stop = () => job.current?.abort();
  useEffect(() => stop, []);

  /** Resolves to whether the list grew. It is read-only meanwhile, so `text` is still what she sees by then. */
  async function read(photo: LabelPhoto): Promise<boolean> {
    job.current = new AbortController();
    const { signal } = job.current;
    setProgress(0);
    try {
      const [lines, { tidy }] = await Promise.all([
        readers.readText(photo, { signal, onProgress: setProgress }),
        reader.load(),
      ]);
      const earlier = text === '' ? '' : photographed.current;
      photographed.current = joinLabelTexts(earlier, lines);
      const more = tidy(photographed.current.slice(earlier.length));
      // A line break, not a comma: the reader rejoins a name that the edge of a photo cut in two.
      if (more) setText(`${text}\n${more}`.trim());
      else setProblem('blank');
      return more !== '';
    } catch {
      if (!signal.aborted) setProblem('failed');
      return false;
    } finally {
      outcome.current = null;
      photo.release();
      setProgress(null);
    }
  }

  async function photograph(source: PhotoSource) {
    setProblem(undefined);
    try {
      const photo = await pick(source);
      if (photo) outcome.current = read(photo);
    } catch (error) {
      if (!(error instanceof CameraDeniedError)) throw error;
      setProblem('denied');
    }
  }

  /** Holds a form's action until the photo is read. If that fails she stays, to see why. */
  const onceRead = (action: () => Promise<void>) => async () => {
    if (!outcome.current || (await outcome.current)) await action();
  };

  return {
    text,
    setText,
    control,
    attach: field.ref,
    photograph,
    progress,
    reading: progress !== null,
    onceRead,
    problem,
    stop,
    editor,
  };
}

export type ListEntry = ReturnType<typeof useListEntry>;
