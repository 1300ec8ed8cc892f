const TIME_DIGITS = 12;
const TIE_DIGITS = 8;

/** A stamp is a time and then a tie-breaker, both in hex of fixed width, so stamps compare as text. */
export const isStamp = (text: string): boolean =>
  text.length === TIME_DIGITS + TIE_DIGITS && /^[0-9a-f]+$/.test(text);

/** Stamps a write so that it beats the version it replaces, however wrong the clock is. */
export function nextStamp(now: number, replaced: string | undefined, randomHex: string): string {
  const earliest = replaced === undefined ? 0 : parseInt(replaced.slice(0, TIME_DIGITS), 16) + 1;
  const time = Math.max(Math.floor(now), earliest);
  return time.toString(16).padStart(TIME_DIGITS, '0') + randomHex.slice(0, TIE_DIGITS);
}

/** The least stamp that beats this one, and so beats no edit made on top of it. */
export const stampJustAfter = (stamp: string): string =>
  (BigInt(`0x${stamp}`) + BigInt(1)).toString(16).padStart(stamp.length, '0');

interface Version {
  stamp: string;
  /** Null once the record is deleted. */
  data: object | null;
}

/** The merge rule of devices and server alike: deleted beats live, and otherwise the higher stamp wins. */
export function supersedes(incoming: Version, held: Version | undefined): boolean {
  if (held === undefined) return true;
  const deleted = incoming.data === null;
  return deleted === (held.data === null) ? incoming.stamp > held.stamp : deleted;
}

/** Unique among one member's records. */
export const recordKey = ({ kind, id }: { kind: string; id: string }): string => `${kind}/${id}`;
