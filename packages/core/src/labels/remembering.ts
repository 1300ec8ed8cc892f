const MOST_REMEMBERED = 10_000;
const LONGEST_REMEMBERED = 200;

/** Remembers a reading by its text. The same few hundred entries make up most of every label. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const remembered = new Map<string, Result>();
  return (text) => {
    const known = remembered.get(text);
    if (known !== undefined || remembered.has(text)) return known as Result;
    const result = read(text);
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    if (text.length <= LONGEST_REMEMBERED) remembered.set(text, result);
    return result;
  };
}
