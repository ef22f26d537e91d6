import { encode } from 'jpeg-js';

type Colour = readonly [number, number, number];

const WIDTH = 480;
const HEIGHT = 360;

/** Sky, horizon and hills. */
const PALETTES: readonly (readonly [Colour, Colour, Colour])[] = [
  [
    [70, 140, 220],
    [205, 232, 250],
    [30, 100, 60],
  ],
  [
    [80, 50, 130],
    [255, 170, 100],
    [50, 30, 70],
  ],
  [
    [30, 160, 190],
    [250, 240, 200],
    [190, 120, 50],
  ],
  [
    [15, 25, 70],
    [110, 130, 200],
    [10, 30, 50],
  ],
  [
    [240, 130, 130],
    [255, 225, 180],
    [110, 60, 90],
  ],
];

function mix(from: Colour, to: Colour, share: number): Colour {
  const part = (index: 0 | 1 | 2): number => from[index] + (to[index] - from[index]) * share;
  return [part(0), part(1), part(2)];
}

/** A JPEG of hills under a sun. Each seed gives another. */
export function drawLandscape(seed: number): Buffer {
  const palette = PALETTES[seed % PALETTES.length];
  if (!palette) throw new Error('The seed must be a natural number');
  const [sky, horizon, hill] = palette;
  const sunX = 140 + ((seed * 67) % 200);

  function colourAt(x: number, y: number): Colour {
    for (const ridge of [2, 1, 0]) {
      const wave = Math.sin(x / (50 + 25 * ridge) + seed * (ridge + 1)) * 28;
      if (y > 190 + 50 * ridge + wave) return mix(horizon, hill, 0.45 + 0.27 * ridge);
    }
    return Math.hypot(x - sunX, y - 100) < 36 ? [255, 248, 220] : mix(sky, horizon, y / 240);
  }

  const data = Buffer.alloc(WIDTH * HEIGHT * 4);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    data.set(colourAt(pixel % WIDTH, Math.floor(pixel / WIDTH)), pixel * 4);
  }
  return encode({ data, width: WIDTH, height: HEIGHT }, 85).data;
}
