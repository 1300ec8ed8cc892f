import { useEffect, useState, type ReactNode } from 'react';
import { usePlatform } from '../../../services/app';
import { FullScreen } from '../FullScreen';

interface Outcomes<Result> {
  onDone: (result: Result) => void;
  onCancel: () => void;
  onFailure: (error: unknown) => void;
}

/** A full-screen editor as a question: `open` resolves to its answer, or to null if she leaves it. */
export function useEditor() {
  const { device } = usePlatform();
  const [shown, setShown] = useState<{ content: ReactNode; onCancel: () => void }>();

  useEffect(() => (shown ? device.holdUnsaved() : undefined), [shown, device]);

  const open = <Result,>(draw: (outcomes: Outcomes<Result>) => ReactNode) =>
    new Promise<Result | null>((onDone, onFailure) => {
      const onCancel = () => onDone(null);
      setShown({ content: draw({ onDone, onCancel, onFailure }), onCancel });
    }).finally(() => setShown(undefined));

  const editor = shown && (
    <FullScreen label="Photo editor" onClose={shown.onCancel}>
      {shown.content}
    </FullScreen>
  );
  return { open, editor };
}
