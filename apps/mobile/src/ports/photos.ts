import { ReadableError } from '@hair/client';
import type { PhotoFiles } from '@hair/client/photos';
import type { Cover, Framing } from '@hair/core/photos';
import type { Size } from '@hair/core/recognition';

export type PhotoSource = 'camera' | 'gallery';

export class CameraDeniedError extends ReadableError {
  constructor() {
    super(
      'The camera is turned off for this app. Allow it in Settings, or choose a photo from your gallery.',
    );
  }
}

/** An upright JPEG that holds nothing but its pixels. */
export interface Print extends Size {
  bytes: Uint8Array;
}

export interface Recipe {
  framing?: Framing;
  /** In pixels. A smaller picture is not enlarged. */
  longestSide: number;
  /** In the pixels of the result. */
  covers?: readonly Cover[];
}

export interface Panel {
  bytes?: Uint8Array;
  caption: string;
  detail?: string;
}

/** The pixels at the foot of a `sideBySide` picture that hold only its headline. */
export const HEADLINE_BAND = 204;

/** The Skia pipeline. Each call resolves to null if it is given bytes that are not a picture. */
export interface Darkroom {
  develop: (picture: Uint8Array, recipe: Recipe) => Promise<Print | null>;
  sideBySide: (panels: readonly [Panel, Panel], headline: string) => Promise<Print | null>;
}

/** An address of a picture, good until it is released. */
export interface Loan {
  uri: string;
  release: () => void;
}

export interface PhotoPorts {
  /** The picture as it was taken, in memory only, or null if she backed out. Rejects with `CameraDeniedError`. */
  choose: (source: PhotoSource) => Promise<Uint8Array | null>;
  darkroom: Darkroom;
  files: PhotoFiles;
  /** An address for one of `files`, if it is there. */
  show: (folder: string, name: string) => Promise<Loan | undefined>;
  /** A temporary copy of a JPEG, for a reader that takes an address. */
  lend: (bytes: Uint8Array) => Promise<Loan>;
  /** Removes the temporary copies that a crash left behind. */
  clearTemporary: () => Promise<void>;
}
