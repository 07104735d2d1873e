import { describe, expect, it } from 'vitest';
import {
  CHUNK_BYTES,
  createLanguageModelSummariser,
} from '../../src/adapters/languageModelSummariser.ts';
import { MAXIMUM_SENTENCE_LENGTH, splitIntoSentences } from '../../src/text/sentences.ts';
import { selectKeySentences } from '../../src/workers/selectKeySentences.ts';

describe('splitIntoSentences', () => {
  it.each([
    [
      'a Lao line wrapped inside a word',
      'ກະຊວງໄດ້ອະນຸມັດງົບປະ\nມານແລ້ວ. ຂໍຂອບໃຈ.',
      ['ກະຊວງໄດ້ອະນຸມັດງົບປະມານແລ້ວ.', 'ຂໍຂອບໃຈ.'],
    ],
    [
      'a heading',
      'Purpose\nThe ministry has approved the\r\nbudget.',
      ['Purpose', 'The ministry has approved the budget.'],
    ],
    [
      'abbreviations',
      'Dr. Kham cited No. 5 and 2.5 km. It passed.',
      ['Dr. Kham cited No. 5 and 2.5 km.', 'It passed.'],
    ],
    [
      'list items',
      '1. Repair the bridge\n2. Open the school',
      ['Repair the bridge', 'Open the school'],
    ],
    ['Chinese full stops', '预算已批准。工程三月开工。', ['预算已批准。', '工程三月开工。']],
  ])('handles %s', (_name, text, expected) => {
    expect(splitIntoSentences(text)).toEqual(expected);
  });

  it.each(['งบประมาณประจำปี ', 'ທີ່'])('bounds the length of unpunctuated "%s"', word => {
    const lengths = splitIntoSentences(word.repeat(500)).map(sentence => sentence.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAXIMUM_SENTENCE_LENGTH);
  });
});

describe('selectKeySentences', () => {
  const letters = {
    lo: {
      title: 'ການສ້ອມແປງຂົວ',
      sentences: [
        'ນ້ຳຖ້ວມໄດ້ເຮັດໃຫ້ຂົວຂ້າມນ້ຳຂອງເມືອງເສຍຫາຍໜັກ.',
        'ພະແນກໂຍທາສະເໜີງົບປະມານສ້ອມແປງຂົວສອງຕື້ກີບ.',
        'ການສ້ອມແປງຂົວຂອງເມືອງຕ້ອງສຳເລັດກ່ອນລະດູຝົນ.',
      ],
      aside: 'ອາຫານທ່ຽງຈະຈັດຢູ່ຮ້ານໃກ້ຕະຫຼາດເຊົ້າ.',
    },
    en: {
      title: 'Bridge repair',
      sentences: [
        'The flood badly damaged the district bridge over the river.',
        'The works office requests two billion kip for the bridge repair.',
        'Repair of the district bridge must end before the rainy season.',
      ],
      aside: 'Lunch is served at a restaurant near the morning market.',
    },
    th: {
      title: 'การซ่อมสะพาน',
      sentences: [
        'น้ำท่วมทำให้สะพานข้ามแม่น้ำของอำเภอเสียหายหนัก',
        'สำนักงานโยธาขอเงินซ่อมสะพานสองพันล้านกีบ',
        'การซ่อมสะพานของอำเภอต้องเสร็จก่อนฤดูฝน',
      ],
      aside: 'อาหารเที่ยงจัดที่ร้านใกล้ตลาดเช้า',
    },
    vi: {
      title: 'Sửa chữa cầu',
      sentences: [
        'Lũ lụt làm hư hỏng nặng cây cầu của huyện.',
        'Sở giao thông đề nghị hai tỷ kíp để sửa chữa cầu.',
        'Việc sửa chữa cầu của huyện phải xong trước mùa mưa.',
      ],
      aside: 'Bữa trưa được dọn tại quán gần chợ sáng.',
    },
    zh: {
      title: '桥梁维修',
      sentences: [
        '洪水严重损坏了县城的河上桥梁。',
        '工程部门申请二十亿基普用于桥梁维修。',
        '县城桥梁维修工程必须在雨季之前完成。',
      ],
      aside: '午餐安排在早市附近的一家餐厅。',
    },
  };

  it.each(Object.keys(letters))('keeps the sentences on the topic, in order, in %s', language => {
    const { title, sentences, aside } = letters[language];
    const text = sentences.toSpliced(1, 0, aside).join('\n\n');

    expect(selectKeySentences({ title, text })).toEqual(sentences);
  });

  it('prefers a request to an equally relevant statement', () => {
    const statements = ['north', 'south', 'east', 'west'].map(
      side => `Engineers inspected the ${side} district bridge.`,
    );
    const request = 'Engineers request a new district bridge.';

    expect(
      selectKeySentences({ title: 'Bridges', text: [...statements, request].join(' ') }),
    ).toContain(request);
  });

  it('leaves out the national heading', () => {
    const { title, sentences } = letters.lo;
    const text = `ສັນຕິພາບ ເອກະລາດ ປະຊາທິປະໄຕ ເອກະພາບ ວັດທະນະຖາວອນ\n\n${sentences[0]}`;

    expect(selectKeySentences({ title, text })).toEqual([sentences[0]]);
  });

  it('quotes a repeated sentence once', () => {
    const { title, sentences } = letters.en;

    expect(selectKeySentences({ title, text: `${sentences[0]}\n`.repeat(5) })).toEqual([
      sentences[0],
    ]);
  });

  it('returns a very short text whole', () => {
    expect(selectKeySentences({ title: 'Note', text: 'Approved.' })).toEqual(['Approved.']);
  });
});

describe('createLanguageModelSummariser', () => {
  const sentences = Array.from({ length: 200 }, (_, index) => `ຂົວເລກທີ ${index} ຕ້ອງສ້ອມແປງ.`);
  const longInput = { title: 'ຂົວ', text: sentences.join(' ') };

  function createRecordingSummariser(getOutput) {
    const texts = [];
    const complete = async ({ text }) => getOutput(text, texts.push(text));
    return { texts, ...createLanguageModelSummariser({ complete }) };
  }

  it('returns the lines of the output without list markers', async () => {
    const { summarise } = createRecordingSummariser(() => '- First.\n\n2. Sec\0ond.');

    expect(await summarise({ title: 'Bridge', text: 'Repair it.' })).toEqual(['First.', 'Second.']);
  });

  it('sends every sentence of a long text in chunks that fit the context', async () => {
    const { summarise, texts } = createRecordingSummariser(() => 'Part.');

    await summarise(longInput);

    expect(texts.flatMap(text => text.split('\n'))).toEqual(expect.arrayContaining(sentences));
    expect(texts.filter(text => Buffer.byteLength(text) > CHUNK_BYTES)).toEqual([]);
  });

  it('summarises the summaries of the chunks', async () => {
    const { summarise, texts } = createRecordingSummariser(
      (_text, callCount) => `Output ${callCount}.`,
    );

    const points = await summarise(longInput);

    expect(texts.at(-1)).toMatch(/^Output 1\.\nOutput 2\./);
    expect(points).toEqual([`Output ${texts.length}.`]);
  });

  it('rejects if the model does not shorten the text', async () => {
    const { summarise } = createRecordingSummariser(text => text);

    await expect(summarise(longInput)).rejects.toThrow('did not shorten');
  });
});
