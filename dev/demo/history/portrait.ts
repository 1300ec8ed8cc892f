import sharp from 'sharp';

export type Hairdo = 'afro' | 'puff' | 'twists' | 'cornrows' | 'knots';

export interface Sitter {
  hairdo: Hairdo;
  /** Stretched. */
  lengthCm: number;
  /** Picks her top and the wall behind her. */
  outfit: number;
  skin?: string;
}

const HAIR = '#2B1A14';
const SHEEN = '#4A3026';
const WALLS = ['#E8D5C0', '#EFDCCB', '#E3D3BC', '#F0DDB4'];
const TOPS = ['#5B2445', '#A3431F', '#1F6143', '#C8922F', '#35476B'];

const times = (amount: number, draw: (index: number) => string) =>
  Array.from({ length: amount }, (_, index) => draw(index)).join('');

/** A round mass of coils, with a scalloped edge and a few that catch the light. */
function cloud(x: number, y: number, radius: number): string {
  const bumps = Math.max(9, Math.round(radius / 6));
  const edge = times(bumps, (index) => {
    const turn = `rotate(${(360 * index) / bumps})`;
    return `<circle cx="${radius * 0.9}" r="${(radius * 3.7) / bumps}" transform="${turn}"/>`;
  });
  const coils = times(Math.round(radius / 3), (index) => {
    const place = `rotate(${index * 137.5}) translate(${radius * 0.9 * Math.sqrt((3 * index + 1) / radius)})`;
    return `<path d="M-5 0a5 5 0 1 1 5 5" transform="${place}"/>`;
  });
  return `<g transform="translate(${x} ${y})" fill="${HAIR}"><circle r="${radius * 0.92}"/>${edge}
    <g fill="none" stroke="${SHEEN}" stroke-width="2.5" stroke-linecap="round">${coils}</g></g>`;
}

/** Twists that follow the curve of her head from the part, and then hang. */
function twists(drop: number): string {
  const side = times(5, (index) => {
    const [reach, top] = [84 + 15 * index, -104 - 10 * index];
    const path = `d="M0 ${top}Q${reach} ${top} ${reach + 4} 10T${reach + 8 + 3 * index} ${drop - 9 * index}"`;
    return `<path ${path} stroke="${HAIR}" stroke-width="15"/>
      <path ${path} stroke="${SHEEN}" stroke-width="5" stroke-dasharray="5 13"/>`;
  });
  return `<g fill="none" stroke-linecap="round">${side}<g transform="scale(-1 1)">${side}</g></g>`;
}

const CAP = `<ellipse cy="-32" rx="102" ry="116" fill="${HAIR}"/>`;

const HAIRDOS: Record<Hairdo, (size: number, skin: string) => string> = {
  afro: (size) => cloud(0, -20 - size / 5, size),
  puff: (size) => `${cloud(0, -110 - size * 0.42, size * 0.66)}
    <ellipse cy="-50" rx="100" ry="114" fill="#C8922F"/>${CAP}`,
  twists: (size) => `<rect x="-90" width="180" height="${size * 0.8}" fill="${HAIR}"/>${CAP}${twists(size)}`,
  cornrows: (_size, skin) =>
    CAP +
    times(8, (index) => {
      const turn = `rotate(${(index - 3.5) * 19} 0 -32)`;
      return `<path d="M0 -90V${-146 + Math.abs(index - 3.5) * 3.4}" stroke="${skin}" stroke-width="3" transform="${turn}"/>`;
    }),
  knots: () =>
    CAP +
    times(5, (index) =>
      cloud(124 * Math.sin((index - 2) * 0.66), -36 - 132 * Math.cos((index - 2) * 0.66), 30),
    ),
};

/** A drawing that stands in for a photo of her, with the face blurred. */
export function portrait({ hairdo, lengthCm, outfit, skin = '#7D4B2E' }: Sitter): Promise<Buffer> {
  const size = Math.min(255, 100 + 4.4 * lengthCm);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960" viewBox="-300 -430 600 800">
    <filter id="blur"><feGaussianBlur stdDeviation="5"/></filter>
    <rect x="-300" y="-430" width="600" height="800" fill="${WALLS[outfit % WALLS.length]}"/>
    ${HAIRDOS[hairdo](size, skin)}
    <ellipse cy="390" rx="235" ry="195" fill="${TOPS[outfit % TOPS.length]}"/>
    <path d="M-36 70V186Q-40 198 -62 202Q0 280 62 202Q40 198 36 186V70Z" fill="${skin}"/>
    <path d="M-36 70V140Q0 168 36 140V70Z" opacity="0.16"/>
    <g fill="none" stroke="#E2B04F" stroke-width="5"><circle cx="-90" cy="66" r="20"/><circle cx="90" cy="66" r="20"/></g>
    <ellipse cy="14" rx="88" ry="112" fill="${skin}" filter="url(#blur)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
