// All sizes are in the artwork's units, on a card 200 wide.
const LINE_WIDTH = 170;
const MAX_BLOCK_HEIGHT = 54;
const FONT_SIZES = [27, 25, 23, 21, 19, 18];
const MIN_FONT_SIZE = 16;

/** An upper bound for the mean advance of a capital in the title font, in em. */
const CHARACTER_WIDTH_EM = 0.47;

type NameFit = { fontSize: number; lineCount: number };

/** Returns Infinity when one word is longer than a line. */
function countLines(name: string, fontSize: number): number {
  const maxLineLength = LINE_WIDTH / (fontSize * CHARACTER_WIDTH_EM);
  let lineCount = 0;
  let lineLength = Infinity;
  for (const word of name.split(" ")) {
    if (word.length > maxLineLength) return Infinity;
    lineLength += word.length + 1;
    if (lineLength > maxLineLength) {
      lineCount += 1;
      lineLength = word.length;
    }
  }
  return lineCount;
}

/** The largest font size at which `name` fits on the water at the foot of the card. */
export function fitCardName(name: string): NameFit {
  const fontSize =
    FONT_SIZES.find((size) => countLines(name, size) * size <= MAX_BLOCK_HEIGHT) ?? MIN_FONT_SIZE;
  return { fontSize, lineCount: countLines(name, fontSize) };
}
