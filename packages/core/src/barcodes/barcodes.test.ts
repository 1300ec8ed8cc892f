import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { barcodeSchema, createFrameAgreement, formatBarcode, parseBarcode, validCodes } from '.';

describe('parseBarcode', () => {
  it.each([
    '04965802',
    '049000006582',
    '0049000006582',
    '00049000006582',
    ' 0 49000-00658\u00A02\n',
    '０４９６５８０２',
  ])('gives %j the one code of its product', (typed) =>
    expect(parseBarcode(typed)).toEqual({ ok: true, code: '0049000006582' }),
  );

  it.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands the UPC-E %s to %s', (short, long) =>
    expect(parseBarcode(short)).toEqual({ ok: true, code: `0${long}` }),
  );

  it('reads an EAN-8 and its padded spellings alike', () => {
    for (const typed of ['96385074', '0000096385074', '00000096385074']) {
      expect(barcodeSchema.parse(typed)).toBe('0000096385074');
    }
  });

  it('lets the scanner settle eight digits that check both ways', () => {
    expect(validCodes([{ text: '01234565', format: 'ean-8' }])).toEqual(['0000001234565']);
    expect(validCodes([{ text: '01234565', format: 'upc-e' }])).toEqual(['0012345000065']);
  });

  it.each([
    ['049000006583', /check digit/],
    ['04965803', /check digit/],
    ['4900000658', /This has 10/],
    ['O49000006582', /only digits/],
    [' ', /Enter the digits/],
  ])('says what is wrong with %j', (typed, message) => {
    expect(barcodeSchema.safeParse(typed).error.issues.map((issue) => issue.message)).toEqual([
      expect.stringMatching(message),
    ]);
  });
});

describe('formatBarcode', () => {
  it.each(['96385074', '854818000116', '4005900546234', '10854818000113'])(
    'prints %s as its pack does',
    (printed) => expect(formatBarcode(barcodeSchema.parse(printed))).toBe(printed),
  );

  it('always gives digits that parse back to the same code', () => {
    const bodies = fc
      .constantFrom(7, 11, 12, 13)
      .chain((length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`)));
    fc.assert(
      fc.property(bodies, (body) => {
        const seen = [...'0123456789'].map((check) => ({ text: body + check, format: 'ean-8' }));
        const codes = validCodes(seen);
        expect(codes).toHaveLength(1);
        expect(barcodeSchema.parse(formatBarcode(codes[0]))).toBe(codes[0]);
        expect(barcodeSchema.parse(codes[0])).toBe(codes[0]);
      }),
      { seed: 1 },
    );
  });
});

it('believes a live code once two frames agree', () => {
  const frame = (text) => [{ text, format: 'upc-a' }];
  const frames = [
    frame('049000006582'),
    frame('854818000116'),
    [],
    frame('854818000117'),
    frame('854818000116'),
  ];
  expect(frames.map(createFrameAgreement())).toEqual([null, null, null, null, '0854818000116']);
});
