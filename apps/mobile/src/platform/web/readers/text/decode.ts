export interface Reading {
  text: string;
  /** The mean likelihood of its characters, from 0 to 1. */
  confidence: number;
}

/** The model learned mostly from Chinese, which has no spaces, so it is too slow to write one. */
const LIKELY_SPACE = 0.1;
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
export function createDecoder(characterList: string): (answer: Float32Array) => Reading {
  const classes = ['', ...characterList.replace(/\n$/, '').split('\n'), ' '];
  const space = classes.length - 1;
  const choices = classes
    .map((printed, index) => ({ index, character: LOOKALIKES[printed] ?? printed.normalize('NFKC') }))
    .filter(({ character }) => character !== ' ' && ON_LABELS.test(character));

  return (answer) => {
    let [text, previous, total, count, spaceBefore] = ['', '', 0, 0, 0];
    for (let step = 0; step < answer.length; step += classes.length) {
      const likelihood = (index: number) => answer[step + index] ?? 0;
      let best = { index: likelihood(space) > likelihood(0) ? space : 0, character: '' };
      for (const choice of choices) if (likelihood(choice.index) > likelihood(best.index)) best = choice;

      if (best.character !== '' && best.character !== previous) {
        text += (text !== '' && spaceBefore > LIKELY_SPACE ? ' ' : '') + best.character;
        total += likelihood(best.index);
        count++;
        spaceBefore = 0;
      } else spaceBefore += likelihood(space);
      previous = best.character;
    }
    return { text, confidence: count === 0 ? 0 : total / count };
  };
}
