import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useProvided } from './theme';

type Show = (content: ReactNode) => void;

/**
 * Content drawn by whichever outlet mounted last. A toast outside an open sheet would be
 * covered by it, and iOS presents a second modal only from inside the first.
 */
function createLayer() {
  let content: ReactNode = null;
  let outlets: Show[] = [];
  let pinnedTo: Show | undefined;
  function draw() {
    const top = outlets[outlets.length - 1];
    if (pinnedTo && pinnedTo !== top) content = null;
    for (const show of outlets) show(show === top ? content : null);
  }
  return {
    show(next: ReactNode) {
      content = next;
      pinnedTo = undefined;
      draw();
    },
    /** What is showing now ends with its outlet, instead of moving to the next. */
    pin() {
      pinnedTo = outlets[outlets.length - 1];
    },
    attach(outlet: Show) {
      outlets = [...outlets, outlet];
      draw();
      return () => {
        outlets = outlets.filter((other) => other !== outlet);
        draw();
      };
    },
  };
}

export const createLayers = () => ({ toast: createLayer(), dialog: createLayer() });
type Layers = ReturnType<typeof createLayers>;

export const LayersContext = createContext<Layers | null>(null);

export function Outlet({ layer }: { layer: keyof Layers }) {
  const layers = useProvided(LayersContext);
  const [content, setContent] = useState<ReactNode>(null);
  useEffect(() => layers[layer].attach(setContent), [layers, layer]);
  return content;
}
