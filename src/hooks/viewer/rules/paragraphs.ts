/** Laying out more at once stalls the screen. */
const MAX_CHARS = 1500;
const MAX_LINES = 30;

/** Cuts text into pieces that a list can draw one by one: at the end of a line, and never inside a surrogate pair. */
export function paragraphsOf(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const window = text.slice(start, start + MAX_CHARS).replace(/[\uD800-\uDBFF]$/, '');
    const lines = window.split('\n', MAX_LINES + 1);
    const isLast = start + window.length === text.length && lines.length <= MAX_LINES;
    const endsAtLine = !isLast && lines.length > 1;
    const piece = endsAtLine ? lines.slice(0, -1).join('\n') : window;
    pieces.push(piece.replace(/\r(?=\n|$)/g, ''));
    start += Math.max(piece.length + Number(endsAtLine), 1);
  }
  return pieces;
}
