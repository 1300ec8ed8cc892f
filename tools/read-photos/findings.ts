import type { Box } from '@hair/core/recognition';

/** What each reader says of one photo. */
export interface Findings {
  labels: { text: string };
  barcodes: { code: string | null };
  faces: { faces: Box[] };
}
export type Kind = keyof Findings;

export const KINDS: readonly Kind[] = ['labels', 'barcodes', 'faces'];

declare global {
  interface Window {
    /** Reads the file that is in the page's input. */
    readChosenPhoto: <K extends Kind>(kind: K) => Promise<Findings[K] | { error: string }>;
  }
}
