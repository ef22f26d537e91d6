import { drawLandscape } from '../../desktop/sample/drawLandscape';

const picture = drawLandscape(1);

export const photoName = nth => `IMG_${1000 + nth}.jpg`;

/** Newest first: six a day, on every third day before the end of August 2026. */
export const photos = count =>
  Object.fromEntries(
    Array.from({ length: count }, (_, nth) => [
      `DCIM/Camera/${photoName(nth)}`,
      {
        content: picture,
        sizeBytes: 100_000 + nth,
        modifiedMs: new Date(2026, 7, 31 - 3 * Math.floor(nth / 6), 18, 59 - (nth % 6)).getTime(),
      },
    ]),
  );

/** Its tile or row, whether that opens or ticks. */
export const cellOf = (page, nth) => page.locator(`[aria-label^="${photoName(nth)},"]`);
