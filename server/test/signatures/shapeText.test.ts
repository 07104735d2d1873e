import { describe, expect, it } from 'vitest';
import { shapeDigits, shapeText } from '../../src/workers/signing/shapeText.ts';

const MISSING_GLYPH_ID = 0;

function listInkBoxes(text) {
  return shapeText(text)
    .glyphs.filter(({ glyph }) => glyph.path.commands.length > 0)
    .map(({ glyph: { bbox, codePoints }, x, y }) => ({
      isMark: /\p{Mn}/u.test(String.fromCodePoint(...codePoints)),
      left: x + bbox.minX,
      right: x + bbox.maxX,
      bottom: y + bbox.minY,
      top: y + bbox.maxY,
    }));
}

const doBoxesOverlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.bottom < b.top && b.bottom < a.top;

describe.each(['ນາງ ນ້ຳທິບ', 'ຜູ້ຊີ້ນຳ', 'สมศักดิ์', 'น้ำทิพย์', 'Nguyễn Thị Hằng', '张伟'])(
  'the name %s',
  name => {
    it('has a glyph for every letter', () => {
      const { glyphs } = shapeText(name);

      expect(glyphs.map(({ glyph }) => glyph.id)).not.toContain(MISSING_GLYPH_ID);
      expect(glyphs.length).toBeGreaterThanOrEqual(name.match(/\p{L}/gu).length);
    });

    it('has no overlapping marks', () => {
      const marks = listInkBoxes(name).filter(box => box.isMark);

      expect(
        marks.filter(mark => marks.some(other => other !== mark && doBoxesOverlap(mark, other))),
      ).toEqual([]);
    });
  },
);

it('omits a character that no font holds', () => {
  expect(shapeText('Noy🦋').width).toBe(shapeText('Noy').width);
});

it('places every pair of digits and separators as the full font layout does', () => {
  const characters = [...'0123456789/: '];
  const text = characters.flatMap(first => characters.map(second => first + second)).join('');
  const listPositions = ({ glyphs }) => glyphs.map(({ glyph, x, y }) => [glyph.id, x, y]);

  expect(listPositions(shapeDigits(text))).toEqual(listPositions(shapeText(text)));
});
