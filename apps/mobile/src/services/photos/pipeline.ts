import { newId, ReadableError } from '@hair/client';
import type { PhotoData } from '@hair/client/photos';
import { PHOTO_SIDES, PHOTO_TYPE } from '@hair/core/photos';
import { fromByteArray } from 'base64-js';
import type { Darkroom, Print } from '../../ports/photos';

/** An address that is the picture itself, so there is no copy to clean up. */
export const dataUri = (bytes: Uint8Array): string => `data:${PHOTO_TYPE};base64,${fromByteArray(bytes)}`;

/**
 * A photo that has been through the pipeline, and so may be kept or sent. It lives in memory until then.
 * Its private field keeps other bytes from passing for one, and keeps forms from copying and comparing the pixels.
 */
export class EditedPhoto implements PhotoData {
  readonly id: string;
  readonly width: number;
  readonly height: number;
  readonly blurred: boolean;
  readonly #data: PhotoData;
  #uri?: string;

  constructor(data: PhotoData) {
    this.id = data.id;
    this.width = data.width;
    this.height = data.height;
    this.blurred = data.blurred;
    this.#data = data;
  }

  get bytes(): Uint8Array {
    return this.#data.bytes;
  }

  get thumb(): Uint8Array {
    return this.#data.thumb;
  }

  get uri(): string {
    return (this.#uri ??= dataUri(this.bytes));
  }
}

/** The darkroom's result, or a message for her. */
export function printed(print: Print | null): Print {
  if (!print) throw new ReadableError('We couldn’t open that picture. Try a JPEG, PNG or WebP photo.');
  return print;
}

/** Gives a print its id and thumbnail. Its own bytes stay exactly those that she saw. */
export async function finish(darkroom: Darkroom, print: Print, blurred: boolean): Promise<EditedPhoto> {
  const thumb = printed(await darkroom.develop(print.bytes, { longestSide: PHOTO_SIDES.thumb }));
  return new EditedPhoto({ ...print, id: newId(), blurred, thumb: thumb.bytes });
}
