import type { Category } from '@/domain/records';

/** An SVG path in a 100 by 100 box, filled with the even-odd rule unless it has a `strokeWidth`. */
export interface MotifShape {
  path: string;
  opacity?: number;
  strokeWidth?: number;
  /** Uses the palette's darkest color instead of its motif color. */
  isShade?: boolean;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawRectangle(x: number, y: number, width: number, height: number, radius = 0): string {
  const corner = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}H${x + width - radius}${corner} ${radius} ${radius}`,
    `V${y + height - radius}${corner} ${-radius} ${radius}`,
    `H${x + radius}${corner} ${-radius} ${-radius}`,
    `V${y + radius}${corner} ${radius} ${-radius}z`,
  ].join('');
}

const SUNSET: MotifShape[] = [
  { path: 'M10.4 56A40 40 0 1 1 89.6 56z' },
  { path: 'M11 59H89A40 40 0 0 1 86.7 66H13.3zM15.4 70H84.6A40 40 0 0 1 80.4 76H19.6z' },
  { path: 'M24.7 81H75.3A40 40 0 0 1 24.7 81z' },
];
const FILM_REEL: MotifShape[] = [
  {
    path: [
      drawCircle(50, 50, 40),
      drawCircle(50, 50, 4),
      drawCircle(50, 27, 10),
      drawCircle(71.9, 42.9, 10),
      drawCircle(63.5, 68.6, 10),
      drawCircle(36.5, 68.6, 10),
      drawCircle(28.1, 42.9, 10),
    ].join(''),
  },
];
const MOUNTAINS: MotifShape[] = [
  { path: drawCircle(76, 24, 12) },
  { path: 'M42 84L68 46L96 84z', opacity: 0.55 },
  { path: 'M4 84L38 28L72 84z' },
];

const COLOR_BARS: MotifShape[] = [
  { path: 'M22 20H18A12 12 0 0 0 6 32V68A12 12 0 0 0 18 80H22z' },
  { path: drawRectangle(24, 20, 16, 60), opacity: 0.55 },
  { path: drawRectangle(42, 20, 16, 60), opacity: 0.85 },
  { path: drawRectangle(60, 20, 16, 60), opacity: 0.4 },
  { path: 'M78 20H82A12 12 0 0 1 94 32V68A12 12 0 0 1 82 80H78z', opacity: 0.7 },
];
const TELEVISION: MotifShape[] = [
  { path: 'M34 12L50 29L66 12', strokeWidth: 4 },
  { path: drawRectangle(8, 30, 84, 58, 12) + drawCircle(81, 50, 4) + drawCircle(81, 66, 4) },
  { path: drawRectangle(16, 38, 54, 42, 8), isShade: true, opacity: 0.75 },
];
const STACKED_SCREENS: MotifShape[] = [
  { path: drawRectangle(26, 13, 48, 7, 3.5), opacity: 0.4 },
  { path: drawRectangle(17, 24, 66, 7, 3.5), opacity: 0.65 },
  { path: `${drawRectangle(8, 35, 84, 52, 10)}M42 48L64 61L42 74z` },
];

const ARCH: MotifShape[] = [{ path: 'M16 90V44A34 34 0 0 1 84 44V90H65V59A15 15 0 0 0 35 59V90z' }];
const OPEN_BOOK: MotifShape[] = [
  { path: 'M48 30C37 21 21 19 6 21V74C21 72 37 74 48 83z' },
  { path: 'M52 30C63 21 79 19 94 21V74C79 72 63 74 52 83z', opacity: 0.65 },
];
const CRESCENT: MotifShape[] = [
  { path: 'M46 11A40 40 0 1 0 87 64A35 35 0 0 1 46 11z' },
  { path: 'M72 18L75.5 28.5L86 32L75.5 35.5L72 46L68.5 35.5L58 32L68.5 28.5z', opacity: 0.7 },
];

const RECORD: MotifShape[] = [
  { path: drawCircle(50, 50, 48), isShade: true },
  { path: drawCircle(50, 50, 38) + drawCircle(50, 50, 29), strokeWidth: 0.8, opacity: 0.35 },
  { path: drawCircle(50, 50, 18) + drawCircle(50, 50, 3.5) },
];
const BEAMED_NOTES: MotifShape[] = [
  { path: 'M33 22L87 10V68H80V28L40 37V78H33z' },
  { path: drawCircle(26, 78, 14) + drawCircle(73, 68, 14) },
];
const PIANO_KEYS: MotifShape[] = [
  { path: [7, 29, 51, 73].map((x) => drawRectangle(x, 16, 20, 68, 4)).join('') },
  { path: [22, 44, 66].map((x) => drawRectangle(x, 16, 12, 40, 1.5)).join(''), isShade: true },
];

const WAVEFORM: MotifShape[] = [
  { path: 'M9 45v10M25 33v34M42 16v68M58 29v42M75 12v76M91 43v14', strokeWidth: 9 },
];
const MICROPHONE: MotifShape[] = [
  { path: drawRectangle(35, 8, 30, 54, 15) },
  { path: 'M23 46a27 27 0 0 0 54 0M50 74V89M36 89H64', strokeWidth: 6, opacity: 0.65 },
];
const SPEECH_BUBBLES: MotifShape[] = [
  { path: 'M66 38A26 26 0 0 1 92 64V90H66A26 26 0 0 1 66 38z', opacity: 0.55 },
  { path: 'M38 10A30 30 0 0 1 38 70H8V40A30 30 0 0 1 38 10z' },
];

const AWNING: MotifShape[] = [
  { path: [5, 41, 77].map((x) => `M${x} 16h18v28a9 9 0 0 1 -18 0z`).join('') },
  { path: [23, 59].map((x) => `M${x} 16h18v28a9 9 0 0 1 -18 0z`).join(''), opacity: 0.45 },
  { path: drawRectangle(14, 61, 42, 18, 3) + drawRectangle(64, 61, 22, 29, 3), opacity: 0.7 },
];
const MAP_PIN: MotifShape[] = [
  {
    path: `M50 92C30 70 18 56 18 40A32 32 0 0 1 82 40C82 56 70 70 50 92z${drawCircle(50, 40, 12)}`,
  },
];
const BOWL: MotifShape[] = [
  {
    path: 'M34 36c-7-9 7-13 0-22M50 36c-7-9 7-13 0-22M66 36c-7-9 7-13 0-22',
    strokeWidth: 4,
    opacity: 0.6,
  },
  { path: 'M8 47H92A44 44 0 0 1 66 83V89H34V83A44 44 0 0 1 8 47z' },
];

export const MOTIFS: Record<Category, MotifShape[][]> = {
  movie: [SUNSET, FILM_REEL, MOUNTAINS],
  tv: [COLOR_BARS, TELEVISION, STACKED_SCREENS],
  book: [ARCH, OPEN_BOOK, CRESCENT],
  music: [RECORD, BEAMED_NOTES, PIANO_KEYS],
  podcast: [WAVEFORM, MICROPHONE, SPEECH_BUBBLES],
  place: [AWNING, MAP_PIN, BOWL],
};
