/** Figure's sizes above "large", largest first. */
const FIGURE_SIZES = [
  { name: "hero", fontSize: 76 },
  { name: "huge", fontSize: 60 },
] as const;
/** Widths in Barlow Condensed, as fractions of the numerals' font size. */
const DIGIT_WIDTH_EM = 0.48;
const UNIT_CHARACTER_WIDTH_EM = 0.28;
/** The two gutters, and a gap wide enough that the two figures never read as one. */
const RESERVED_WIDTH = 2 * 14 + 56;
const MAX_FONT_SCALE = 1.3;

type FigureRow = { digits: string; unit: string; width: number; fontScale: number };

/** Returns the largest size at which both instruments fit in `width`. `digits` is their two values, concatenated. */
export function selectFigureSize({ digits, unit, width, fontScale }: FigureRow) {
  const pointCount = digits.split(".").length - 1;
  const widthEm = (digits.length - pointCount / 2) * DIGIT_WIDTH_EM + unit.length * UNIT_CHARACTER_WIDTH_EM;
  const maxFontSize = (width - RESERVED_WIDTH) / (widthEm * Math.min(fontScale, MAX_FONT_SCALE));
  return FIGURE_SIZES.find(({ fontSize }) => fontSize <= maxFontSize)?.name ?? "large";
}
