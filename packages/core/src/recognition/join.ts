/** Continues the text of a label with that of its next photo. Lines that both photos show appear once. */
export function joinLabelTexts(first: string, second: string): string {
  const lines = `${first}\n${second}`.split('\n').map((line) => line.trim());
  return [...new Set(lines.filter(Boolean))].join('\n');
}
