import { parseBarcode, type SeenCode } from './barcode';

/** The distinct, valid codes among those seen in one picture or frame, in the scanner's order. */
export function validCodes(seen: readonly SeenCode[]): string[] {
  return [...new Set(seen.map(parseBarcode).flatMap((parsed) => (parsed.ok ? [parsed.code] : [])))];
}

/**
 * One blurred frame can misread and still pass the check digit, so a live code counts once two frames agree.
 * Feed the returned function each frame: it gives the code, or null while unsure. Frames with no code are skipped.
 */
export function createFrameAgreement(): (seen: readonly SeenCode[]) => string | null {
  let previous: string[] = [];
  return (seen) => {
    const codes = validCodes(seen);
    const agreed = codes.find((code) => previous.includes(code));
    if (codes.length > 0) previous = codes;
    return agreed ?? null;
  };
}
