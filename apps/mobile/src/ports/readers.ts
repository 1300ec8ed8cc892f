import type { SeenCode } from '@hair/core/barcodes';
import type { Box } from '@hair/core/recognition';
import type { ComponentType } from 'react';

/** A picture that is upright already: a blob: URL in browsers, a file:// URL on phones. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface BarcodeCameraProps {
  /** The camera is off while this is false. */
  active: boolean;
  torch: boolean;
  /** Called for each frame that shows a code. `createFrameAgreement` says when to believe one. */
  onCodes: (raw: readonly SeenCode[]) => void;
  onReady: (info: { hasTorch: boolean }) => void;
  /** 'missing' also stands for a camera or scanner that would not start. */
  onUnavailable: (reason: 'denied' | 'missing') => void;
}

export interface ReadTextOptions {
  /** Rises from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Aborting stops the work and rejects the promise. */
  signal: AbortSignal;
}

/** Reads pictures on the device. A call that rejects, as when a model did not load, can be made again. */
export interface ReaderPorts {
  /** A live view that fills its parent and asks for permission itself. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** Likeliest first. `validCodes` turns them into product codes. */
  readBarcodes: (picture: Picture) => Promise<SeenCode[]>;
  /** The printed lines in reading order, whichever way the label is turned. Empty when there are none. */
  readText: (picture: Picture, options: ReadTextOptions) => Promise<string>;
  /** Each face from brow to chin and cheek to cheek, without the hair. A box can overhang the picture's edge. */
  findFaces: (picture: Picture) => Promise<Box[]>;
}
