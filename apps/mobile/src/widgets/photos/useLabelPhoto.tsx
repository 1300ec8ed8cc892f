import type { Loan, PhotoSource, Print } from '../../ports/photos';
import type { Picture } from '../../ports/readers';
import { usePlatform } from '../../services/app';
import { Cropper } from './editor/Cropper';
import { useEditor } from './editor/useEditor';

/** Every pixel of a 12-megapixel photo, because an ingredient list is small print. */
const LABEL_SIDE = 4096;

/** Call `release` once it has been read. */
export type LabelPhoto = Picture & Loan;

/** A photo of a package, for a reader. It is never kept or sent. Render `editor` anywhere in the screen. */
export function useLabelPhoto(hint = 'Drag the corners around the ingredient list.') {
  const { choose, lend } = usePlatform().photos;
  const { open, editor } = useEditor();

  /** Choose, crop and rotate. Null if she backs out. Rejects with `CameraDeniedError`. */
  async function pick(source: PhotoSource): Promise<LabelPhoto | null> {
    const original = await choose(source);
    if (!original) return null;
    const print = await open<Print>(({ onDone, ...exits }) => (
      <Cropper
        original={original}
        longestSide={LABEL_SIDE}
        hint={hint}
        action="Use photo"
        onCropped={onDone}
        {...exits}
      />
    ));
    return print && { width: print.width, height: print.height, ...(await lend(print.bytes)) };
  }

  return { pick, editor };
}
