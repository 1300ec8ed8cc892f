import type { PlannedAlert, Subject } from '@hair/core/reminders';
import type { Observable } from '../observable';

/** `inexact` is granted, but Android may deliver late until she also allows alarms. */
export type Permission = 'unasked' | 'granted' | 'inexact' | 'denied' | 'unsupported';

/** The system's own schedule, which fires with the app closed. */
export interface Alarms {
  pendingIds(): Promise<string[]>;
  /** Replaces any with the same id. */
  add(id: string, alert: PlannedAlert): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Notifier {
  /** Browsers have none. */
  alarms?: Alarms;
  permission(): Promise<Permission>;
  /** Shows the system's question, unless she has answered it for good. */
  ask(): Promise<unknown>;
  /** Opens the system's page that mends this permission. Browsers cannot. */
  openSettings?: (permission: Permission) => Promise<void>;
  /** Gets her attention for an alert that falls due while the app is running. */
  announce(alert: PlannedAlert): void;
  /** The notification that she tapped, even to launch the app. Whoever acts on it sets this back to null. */
  tapped: Observable<Subject | null> & { set: (subject: Subject | null) => void };
  /** Removes every notification, pending or shown. */
  clear(): Promise<void>;
}
