import { characters } from '../../assets/models/recogniser.json';
import { arrangeLines } from '../../src/services/ocr/arrangeLines';
import { findRegions } from '../../src/services/ocr/findRegions';
import { decodeFrames } from '../../src/services/ocr/recogniseLine';
import { createTextReader } from '../../src/services/ocr/textReader';
import { countErrors } from '../../tools/ocr/errorRate';

function findRegionsIn(rows) {
  return findRegions(Uint8Array.from(rows.join(''), Number), rows[0].length);
}

/** The runs of a bar that is 8 pixels high, and descends one row for every `stepWidth` columns. */
function createBar(left, right, top, stepWidth = 1000) {
  return Array.from({ length: right - left }, (_, index) => left + index).flatMap(x =>
    Array.from({ length: 8 }, (_, row) => ({
      y: top + row + Math.floor(x / stepWidth),
      start: x,
      end: x + 1,
    })),
  );
}

const listLeftEdges = rows => rows.map(row => row.map(line => line.left));

describe('findRegions', () => {
  it('joins branches that meet in a later row', () => {
    expect(findRegionsIn(['10101', '10101', '11111'])).toHaveLength(1);
  });

  it('separates pixels that touch only at a corner or across the edge', () => {
    expect(findRegionsIn(['001', '110'])).toHaveLength(2);
  });
});

describe('arrangeLines', () => {
  it('keeps the columns of a skewed row together', () => {
    const regions = [
      createBar(500, 700, 10, 12),
      createBar(0, 200, 10, 12),
      createBar(5, 700, 30, 12),
    ];

    expect(listLeftEdges(arrangeLines(regions))).toEqual([[0, 500], [5]]);
  });

  it('joins the fragments of one line', () => {
    expect(arrangeLines([createBar(0, 100, 10), createBar(110, 140, 11)])).toMatchObject([
      [{ left: 0, right: 140 }],
    ]);
  });
});

it('decodes a repeated character only across a blank frame', () => {
  const letterClass = characters.indexOf('ນ') + 1;

  expect(decodeFrames([letterClass, letterClass, 0, letterClass], [0.2, 1, 1, 0.5])).toEqual({
    text: 'ນນ',
    confidence: 0.75,
  });
});

it('counts no error between spellings that look the same', () => {
  expect(countErrors('ນ້ຳ ໜັກ', 'ນໍ້າຫນັກ').errorCount).toBe(0);
});

describe('createTextReader', () => {
  function createBlankPageDevice() {
    const pixels = { data: new Uint8Array(4), width: 1, height: 1, format: 'BGRA' };
    const run = jest.fn(async () => ({ mask: { data: new Uint8Array(0), dims: [0] } }));
    return {
      run,
      images: { readPixels: async () => pixels },
      loadModel: jest.fn(async () => ({ run })),
    };
  }

  it('loads no model before the first page', () => {
    const device = createBlankPageDevice();

    createTextReader(device);

    expect(device.loadModel).not.toHaveBeenCalled();
  });

  it('loads each model once for concurrent pages', async () => {
    const device = createBlankPageDevice();
    const reader = createTextReader(device);

    await Promise.all([reader.readText('first'), reader.readText('second')]);

    expect(device.loadModel.mock.calls.flat()).toEqual(['detector', 'sampler', 'recogniser']);
  });

  it("weights the channels in the phone's byte order", async () => {
    const device = createBlankPageDevice();

    await createTextReader(device).readText('page');

    expect(device.run.mock.calls[0][0].channel_weights.data).toEqual(
      Float32Array.of(0.114, 0.587, 0.299, 0),
    );
  });
});
