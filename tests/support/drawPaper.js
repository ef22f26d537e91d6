import times from 'lodash/times';

/** The strokes of the digits 0 to 9, as on a calculator, so that no font is needed. */
const DIGITS = [
  'h4v8h-4z',
  'm4 0v8',
  'h4v4h-4v4h4',
  'h4v8h-4m0-4h4',
  'v4h4m0-4v8',
  'm4 0h-4v4h4v4h-4',
  'm4 0h-4v8h4v-4h-4',
  'h4v8',
  'h4v8h-4zm0 4h4',
  'm4 4h-4v-4h4v8h-4',
];

/** A white A4 page with these lines of digits and spaces. */
export function drawPaper(lines) {
  const paths = lines.map((line, row) => {
    const strokes = times(line.length, at =>
      DIGITS[line[at]] ? `M${at * 6} 0${DIGITS[line[at]]}` : '',
    );
    return `<path transform="translate(120 ${200 + row * 40}) scale(1.8)" d="${strokes.join('')}" fill="none" stroke="#222"/>`;
  });
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1240" height="1754"><rect width="1240" height="1754" fill="#fff"/>${paths.join('')}</svg>`,
  );
}
