import times from 'lodash/times';
import sharp from 'sharp';
import { seeded } from '../seeded';

// Pictures for the sample phone, the tests and the benchmark. Each seed gives another, and none needs a font.

type Between = (min: number, max: number) => number;

const svg = (width: number, height: number, ...shapes: string[]): Buffer =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`,
  );

const box = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const hsl = (hue: number, saturation: number, light: number): string =>
  `hsl(${hue},${saturation}%,${light}%)`;

/** Shapes like letters, in a cell of 6 by 10, as paths that start at its lower left corner. */
const LETTERS = [
  'v-6h4v6',
  'v-9m0 3h4v6h-4',
  'h4v-6h-4z',
  'm2 0v-9m-2 3h4',
  'h4v-3h-4v-3h4',
  'm4 0h-4v-6h4v3h-4',
  'm0-6l2 6l2-6',
  'm0 3v-9h4v6h-4',
];

/** A line of made-up words. */
function words(
  between: Between,
  x: number,
  y: number,
  length: number,
  size: number,
  ink: string,
): string {
  const letters = times(Math.floor(length / size / 6), at =>
    between(0, 6) === 0 ? '' : `M${at * 6} 0${LETTERS[between(0, LETTERS.length)]}`,
  );
  return `<path transform="translate(${x} ${y}) scale(${size})" d="${letters.join('')}" fill="none" stroke="${ink}" stroke-width="0.9"/>`;
}

function hill(between: Between, top: number, fill: string): string {
  const curves = times(
    4,
    at =>
      `Q${at * 300 + 150} ${top + between(-90, 60)} ${at * 300 + 300} ${top + between(-30, 30)}`,
  );
  return `<path d="M0 900V${top}${curves.join('')}V900z" fill="${fill}"/>`;
}

function tree(between: Between, x: number, y: number, hue: number): string {
  const size = y / 16;
  const leaves = times(7, () =>
    disc(
      x + between(-size, size) * 0.6,
      y - size * 1.5 + between(-size, size) * 0.5,
      size * 0.5,
      hsl(hue + between(-20, 20), 45, between(16, 44)),
    ),
  );
  return box(x - size / 8, y - size, size / 4, size, '#4a3426') + leaves.join('');
}

function house(between: Between, x: number, y: number): string {
  const [width, height] = [y / 6, y / between(6, 11)];
  const windows = times(3, at =>
    box(x + width * (0.12 + 0.3 * at), y - height * 0.75, width * 0.16, height * 0.36, '#33404d'),
  );
  const roof = `<path d="M${x - 8} ${y - height}l${width / 2 + 8} ${-width / 3}l${width / 2 + 8} ${width / 3}z" fill="${hsl(between(0, 30), 55, 38)}"/>`;
  return box(x, y - height, width, height, hsl(between(0, 360), 50, 80)) + windows.join('') + roof;
}

/** Houses and trees on hills, under clouds. */
export function drawVillage(seed: number): Buffer {
  const { between } = seeded(seed);
  const [sky, land] = [between(185, 235), between(40, 140)];
  const clouds = times(6, () => {
    const [x, y] = [between(0, 1200), between(40, 300)];
    return times(5, at =>
      disc(x + at * 26, y + between(-14, 14), between(22, 40), hsl(sky, 40, between(88, 98))),
    ).join('');
  });
  const things = times(34, at => {
    const [x, y] = [between(0, 1200), 480 + at * 13];
    return at % 4 === 0 ? house(between, x, y) : tree(between, x, y, land);
  });
  const hills = times(3, at => hill(between, 380 + at * 130, hsl(land, 38, 62 - at * 9)));
  return svg(
    1200,
    900,
    box(0, 0, 1200, 900, hsl(sky, 65, between(58, 76))),
    ...clouds,
    ...hills,
    ...things,
  );
}

/** Every page has its lines in the same places, and lies on the same desk. */
export function drawPage(seed: number): Buffer {
  const { between } = seeded(seed);
  const lines = times(44, at =>
    words(between, 190, 220 + at * 18, at % 9 === 8 ? 200 : 520, 1.1, '#222'),
  );
  return svg(
    900,
    1200,
    box(0, 0, 900, 1200, '#6b4a2e'),
    box(130, 150, 640, 900, '#ece9e2'),
    ...lines,
  );
}

/** A chat. Only its last `ownLines` lines depend on the seed. */
export function drawChat(seed: number, ownLines = 12): Buffer {
  const bubbles = times(12, at => {
    const { between } = seeded(at < 12 - ownLines ? at : seed * 100 + at);
    const [x, y] = [at % 2 ? 360 : 40, 260 + at * 165];
    return (
      box(x, y, 680, 120, at % 2 ? '#d9fdd3' : '#fff') +
      words(between, x + 30, y + 75, 600, 3.6, '#111')
    );
  });
  return svg(
    1080,
    2400,
    box(0, 0, 1080, 2400, '#efe7de'),
    box(0, 0, 1080, 210, '#075e54'),
    ...bubbles,
  );
}

/** A black sky with this many lights. */
export function drawNight(seed: number, lightCount: number): Buffer {
  const { between } = seeded(seed);
  const lights = times(lightCount, () =>
    disc(between(200, 1000), between(150, 750), between(3, 12), hsl(45, 80, between(60, 90))),
  );
  return svg(1200, 900, box(0, 0, 1200, 900, '#07070a'), ...lights);
}

/** A black shape on transparency. */
export function drawLogo(seed: number): Buffer {
  const { between } = seeded(seed);
  return svg(600, 600, `<polygon points="${times(12, () => between(40, 560)).join(' ')}"/>`);
}

export async function withCaption(picture: Buffer, seed: number): Promise<Buffer> {
  const caption = svg(800, 600, words(seeded(seed).between, 200, 560, 400, 3.5, '#fff'));
  return sharp(picture)
    .resize(800, 600)
    .composite([{ input: caption }])
    .jpeg()
    .toBuffer();
}
