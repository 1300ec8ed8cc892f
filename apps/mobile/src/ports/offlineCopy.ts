import type { Observable } from '@hair/client';

/** The copy of the app that a browser keeps, so that it opens with no signal. */
export interface OfflineCopy {
  /** Also fetches the large files of the readers and the photo editor, now or when there is a signal. */
  fill(): void;
  /** Those files are on the device too. */
  complete: Observable<boolean>;
  /** The copy is of a newer version than this tab is running. */
  newer: Observable<boolean>;
  /** Restarts this tab from the copy. */
  restart(): void;
}
