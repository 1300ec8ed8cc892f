import sharp from 'sharp';

// EAN-13: the bars of each digit on the left side, and which of those the first digit has mirrored.
const LEFT = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const MIRRORED = '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(' ');

const right = (digit) => [...LEFT[digit]].map((bit) => 1 - bit).join('');

/** A JPEG of a 13-digit barcode, which also serves as one frame of a camera feed. */
export function barcodePicture(code) {
  const [first, ...digits] = code;
  const left = digits
    .slice(0, 6)
    .map((digit, place) =>
      MIRRORED[first][place] === '1' ? [...right(digit)].reverse().join('') : LEFT[digit],
    );
  const bits = ['101', ...left, '01010', ...digits.slice(6).map(right), '101'].join('');
  const bars = [...bits].map((bit, x) => (bit === '1' ? `M${130 + x * 4} 140h4v200h-4z` : '')).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"><path d="${bars}"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
}

/** A JPEG of the back of a pack that prints these lines, turned by `degrees`. */
export async function labelPicture(browser, lines, degrees = 0) {
  const page = await browser.newPage({ viewport: { width: 800, height: 160 + 44 * lines.length } });
  await page.setContent(
    `<body style="margin: 80px 70px; font: 28px/44px sans-serif; background: #f4e9dc">${lines.join('<br>')}`,
  );
  const picture = await page.screenshot();
  await page.close();
  return sharp(picture).rotate(degrees).jpeg().toBuffer();
}
