import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font, type Glyph } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { formatPoint, formatQuadraticCurve } from './pathOperators.ts';
import type { Point } from './types.ts';

const LATIN_FONT_PATH = '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
/** TrueType fonts in order of preference. Each has `UNITS_PER_EM` and is read on first use. */
const FONT_PATHS = [
  LATIN_FONT_PATH,
  '@expo-google-fonts/noto-sans-lao/400Regular/NotoSansLao_400Regular.ttf',
  '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
];
export const UNITS_PER_EM = 1000;
const CACHED_TEXT_COUNT = 1000;

const require = createRequire(import.meta.url);
const fonts = new Map<string, Font>();
const glyphOutlines = new WeakMap<Glyph, string>();
const graphemeSegmenter = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

export interface PositionedGlyph extends Point {
  glyph: Glyph;
}

/** One line from the origin, in font units with y upward. */
export interface ShapedText {
  glyphs: PositionedGlyph[];
  width: number;
}

function getFont(path: string): Font {
  const font = fonts.get(path) ?? (createFont(readFileSync(require.resolve(path))) as Font);
  fonts.set(path, font);
  return font;
}

function findFont(grapheme: string): Font | undefined {
  const codePoints = Array.from(grapheme, character => character.codePointAt(0) ?? 0);
  const path = FONT_PATHS.find(path =>
    codePoints.every(codePoint => getFont(path).hasGlyphForCodePoint(codePoint)),
  );
  return path === undefined ? undefined : getFont(path);
}

/** fontkit does not decompose the Lao and Thai vowel AM, whose ring belongs under a tone mark. */
function decomposeVowelAm(text: string): string {
  return text
    .replace(/([\u0EC8-\u0ECB]?)\u0EB3/g, '\u0ECD$1\u0EB2')
    .replace(/([\u0E48-\u0E4B]?)\u0E33/g, '\u0E4D$1\u0E32');
}

/** A grapheme that no font holds is omitted, so that it never prints as an empty box. */
function splitIntoRuns(text: string): { font: Font; text: string }[] {
  const runs: { font: Font; text: string }[] = [];
  for (const { segment } of graphemeSegmenter.segment(text)) {
    const font = findFont(segment);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.font === font) lastRun.text += segment;
    else if (font) runs.push({ font, text: segment });
  }
  return runs;
}

function applyFontLayout(text: string): ShapedText {
  const glyphs: PositionedGlyph[] = [];
  let width = 0;
  for (const run of splitIntoRuns(decomposeVowelAm(text.normalize('NFC')))) {
    const layout = run.font.layout(run.text);
    for (const [index, { xAdvance, xOffset, yOffset }] of layout.positions.entries()) {
      const glyph = layout.glyphs[index];
      if (glyph) glyphs.push({ glyph, x: width + xOffset, y: yOffset });
      width += xAdvance;
    }
  }
  return { glyphs, width };
}

const shapedTexts = new LRUCache<string, ShapedText>({
  max: CACHED_TEXT_COUNT,
  memoMethod: applyFontLayout,
});

/** The result is cached, because a signer's name recurs in each of their marks. */
export function shapeText(text: string): ShapedText {
  return shapedTexts.memo(text);
}

/** Like `shapeText`, for digits and their separators, which have no ligatures or kerning. */
export function shapeDigits(text: string): ShapedText {
  const glyphs: PositionedGlyph[] = [];
  let width = 0;
  for (const glyph of getFont(LATIN_FONT_PATH).glyphsForString(text)) {
    glyphs.push({ glyph, x: width, y: 0 });
    width += glyph.advanceWidth;
  }
  return { glyphs, width };
}

function formatOutline(glyph: Glyph): string {
  const operators: string[] = [];
  let current: Point = { x: 0, y: 0 };
  for (const { command, args } of glyph.path.commands) {
    const [x = 0, y = 0, endX = x, endY = y] = args;
    const end = { x: endX, y: endY };
    if (command === 'moveTo') operators.push(`${formatPoint(end)} m`);
    if (command === 'lineTo') operators.push(`${formatPoint(end)} l`);
    if (command === 'quadraticCurveTo')
      operators.push(formatQuadraticCurve(current, { x, y }, end));
    current = end;
  }
  return operators.length > 0 ? `${operators.join(' ')} f` : '';
}

/** Returns the operators that fill `glyph` at its position. */
export function drawGlyph({ glyph, ...position }: PositionedGlyph): string {
  const outline = glyphOutlines.get(glyph) ?? formatOutline(glyph);
  glyphOutlines.set(glyph, outline);
  return `q 1 0 0 1 ${formatPoint(position)} cm ${outline} Q`;
}
