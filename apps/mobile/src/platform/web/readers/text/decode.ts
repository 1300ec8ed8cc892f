export interface Reading {
  text: string;
  /** The mean likelihood of its characters, from 0 to 1. */
  confidence: number;
}

/** The model learned mostly from Chinese, which has no spaces, so it is too slow to write one. */
const LIKELY_SPACE = 0.04;
/** Unsure between two letters, it favors writing neither, so "nothing new" counts for only this much. */
const WEIGHT_OF_NOTHING = 0.25;
const ON_LABELS = /^[ -~À-ž•°®]$/;
const LOOKALIKES: Record<string, string> = {
  '、': ',',
  '。': '.',
  '·': '•',
  '●': '•',
  '■': '•',
  '◆': '•',
  '—': '-',
  '【': '[',
  '】': ']',
  '’': "'",
};

/**
 * Turns the recognizer's answer into text, keeping to the characters that labels use. For each step along the strip
 * the answer has a likelihood for "nothing new", for each line of the character list, and for a space.
 */
export function createDecoder(characterList: string): (steps: readonly Float32Array[]) => Reading {
  const classes = ['', ...characterList.replace(/\n$/, '').split('\n'), ' '];
  const space = classes.length - 1;
  const choices = classes
    .map((printed, index) => ({ index, character: LOOKALIKES[printed] ?? printed.normalize('NFKC') }))
    .filter(({ character }) => character !== ' ' && ON_LABELS.test(character));

  return (steps) => {
    let [text, previous, total, count, spaceBefore] = ['', '', 0, 0, 0];
    for (const step of steps) {
      const spaceHere = step[space] ?? 0;
      let best = { character: '', likelihood: Math.max(spaceHere, (step[0] ?? 0) * WEIGHT_OF_NOTHING) };
      for (const { index, character } of choices) {
        const likelihood = step[index] ?? 0;
        // A letter that only lingers must not hide the gap between the two of a double.
        const lingers = character === previous && likelihood < 0.5;
        if (likelihood > best.likelihood && !lingers) best = { character, likelihood };
      }

      if (best.character !== '' && best.character !== previous) {
        text += (text !== '' && spaceBefore > LIKELY_SPACE ? ' ' : '') + best.character;
        total += best.likelihood;
        count++;
        spaceBefore = 0;
      } else spaceBefore += spaceHere;
      previous = best.character;
    }
    return { text, confidence: count === 0 ? 0 : total / count };
  };
}
