/** Where the entry that she is still typing begins. The comma in "1,2-Hexanediol" ends nothing. */
function lastEntryStart(text: string): number {
  const separated = text.replace(/(\b\d),(?=\d)/g, '$1.');
  return Math.max(...[',', ';', '\n'].map((separator) => separated.lastIndexOf(separator))) + 1;
}

/** The ingredient that she is in the middle of typing. */
export const lastEntry = (text: string): string => text.slice(lastEntryStart(text)).trim();

/** The list with that ingredient spelled out, ready for the next. */
export const completeEntry = (text: string, name: string): string =>
  `${text.slice(0, lastEntryStart(text)).replace(/[,;]$/, '$& ')}${name}, `;
