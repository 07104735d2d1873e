import { beforeEach, describe, expect, it } from 'vitest';
import { createDocx } from '../../dev/sample/docx.ts';
import { requireSuccess } from '../support/client.ts';
import { createDocumentWithFile, editTestDocument, setOcrText } from '../support/documentText.ts';
import {
  createTestDocument,
  createTestOrganisation,
  createTextPdf,
  listDocumentIds,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, secretariat;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ secretariat } = organisation);
});

function searchIds(search, client = secretariat) {
  return listDocumentIds(client, `search=${encodeURIComponent(search)}`);
}

async function getFirstMatch(search) {
  const { items } = await requireSuccess(
    secretariat.get(`/documents?search=${encodeURIComponent(search)}`),
  );
  return items[0].match;
}

async function createScannedDocument(ocrText, fields = {}) {
  return (await createTestDocument(secretariat, { ...fields, ocrText })).id;
}

describe('spelling', () => {
  it.each([
    ['the vowel AM', 'ປະຈ\u0eb3', 'ປະຈ\u0ecd\u0eb2'],
    ['tone order around AM', 'ນ\u0ec9\u0eb3', 'ນ\u0ecd\u0ec9\u0eb2'],
    ['HO NO', 'ໜັງສື', 'ຫນັງສື'],
    ['HO MO', 'ໝວດ', 'ຫມວດ'],
    ['subscript LO', 'ຫຼັກ', 'ຫລັກ'],
    ['a doubled vowel E', 'ແຜນ', 'ເເຜນ'],
    ['a repeated tone mark', 'ທີ່ດິນ', 'ທີ່່ດິນ'],
    ['a line break in a word', 'ງົບປະມານ', 'ງົບປະ\nມານ'],
    ['a zero-width space', 'ງົບປະມານ', 'ງົບ\u200bປະມານ'],
    ['Lao digits', '໒໐໓໑', '2031'],
    ['Thai mark order', 'ท\u0e35\u0e48ดิน', 'ท\u0e48\u0e35ดิน'],
    ['Vietnamese diacritics', 'Đào tạo', 'dao tao'],
    ['letter case', 'BUDGET', 'budget'],
  ])('finds both forms of %s by either', async (_name, first, second) => {
    const ids = [
      await createScannedDocument(`ກ${first}ຂ`),
      await createScannedDocument(`ກ${second}ຂ`),
    ].sort();

    expect((await searchIds(first)).sort()).toEqual(ids);
    expect((await searchIds(second)).sort()).toEqual(ids);
  });

  it.each([
    ['ກອງປະຊຸມງົບປະມານປະຈຳປີ', 'ງົບປະມານ'],
    ['การประชุมงบประมาณประจำปี', 'งบประมาณ'],
    ['年度预算会议', '预算'],
    ['年度预算会议', '算'],
    ['Reach 100% of villages', '100%'],
    ['Code a_b', 'a_b'],
    ['Path a\\b', 'a\\b'],
  ])('finds only "%s" by "%s"', async (text, search) => {
    const id = await createScannedDocument(text);
    await createScannedDocument('Reach 1000 villages, code a-b');

    expect(await searchIds(search)).toEqual([id]);
  });

  it('does not find a text that has every trigram of the query but not the query', async () => {
    await createScannedDocument('plan lant');

    expect(await searchIds('plant')).toEqual([]);
  });

  it('lists everything for a query of invisible characters', async () => {
    const { id } = await createTestDocument(secretariat);

    expect(await searchIds('\u200b\0')).toEqual([id]);
  });
});

describe('fields', () => {
  it.each(['title', 'refNo', 'counterparty', 'senderRefNo'])(
    'highlights a match in %s',
    async source => {
      await createTestDocument(secretariat, {
        direction: 'incoming',
        isVisibleToAllUnits: true,
        [source]: '77/ໜວ',
      });

      expect(await getFirstMatch('ຫນວ')).toEqual({
        source,
        segments: [
          { text: '77/', isMatch: false },
          { text: 'ໜວ', isMatch: true },
        ],
      });
    },
  );

  it('does not match across two fields', async () => {
    await createTestDocument(secretariat, { title: 'ແຜນ', refNo: 'ງານ' });

    expect(await searchIds('ແຜນງານ')).toEqual([]);
  });

  it('finds the number that a draft receives at registration', async () => {
    const { id } = await createTestDocument(secretariat, { isDraft: true });
    const { refNo } = await requireSuccess(secretariat.post(`/documents/${id}/register`));

    expect(await searchIds(refNo)).toEqual([id]);
  });

  it('follows an edited title', async () => {
    const { id } = await createTestDocument(secretariat, { title: 'Bridge' });
    await editTestDocument(secretariat, id, { title: 'Ferry' });

    expect([await searchIds('bridge'), await searchIds('ferry')]).toEqual([[], [id]]);
  });

  it('removes U+0000 from a title', async () => {
    const { id } = await createTestDocument(secretariat, { title: 'Bri\0dge' });

    expect(await searchIds('bridge')).toEqual([id]);
  });
});

describe('OCR text', () => {
  it('follows corrected text', async () => {
    const id = await createScannedDocument('Bridge');
    await setOcrText(secretariat, id, 'Ferry');

    expect([await searchIds('bridge'), await searchIds('ferry')]).toEqual([[], [id]]);
  });

  it('shows an excerpt in the stored spelling', async () => {
    await createScannedDocument(`${'ກອງປະຊຸມ'.repeat(50)}ນໍ້າປະປາ${'ແຂວງ'.repeat(50)}`);

    expect(await getFirstMatch('ນ້ຳປະປາ')).toEqual({
      source: 'text',
      segments: [
        { text: expect.stringMatching(/^….{20,40}$/), isMatch: false },
        { text: 'ນໍ້າປະປາ', isMatch: true },
        { text: expect.stringMatching(/^.{50,90}…$/), isMatch: false },
      ],
    });
  });

  it('lists a document once when several passages match', async () => {
    const id = await createScannedDocument('bridge '.repeat(2000), { title: 'Bridge' });

    expect(await searchIds('bridge')).toEqual([id]);
  });
});

describe('attachments', () => {
  it.each([
    ['PDF', () => createTextPdf(['Cover', 'Irrigation canal']), 'irrigation'],
    ['DOCX', () => createDocx(['ໂຄງການຊົນລະປະທານໃໝ່']), 'ຊົນລະປະທານ'],
  ])('finds the text of a %s file after the background job', async (_type, createFile, search) => {
    const { id } = await createDocumentWithFile(secretariat, await createFile());
    await server.runPendingJobs();

    expect(await searchIds(search)).toEqual([id]);
  });

  it('finds the last word of a text with more distinct n-grams than a tsvector holds', async () => {
    const getCharacter = index =>
      String.fromCharCode(0x4e00 + (((index * index) % 1_000_003) % 20_000));
    const text = Array.from({ length: 150_000 }, (_, index) => getCharacter(index)).join('');
    const { id } = await createDocumentWithFile(secretariat, createDocx([text, 'Irrigation']));
    await server.runPendingJobs();

    expect(await searchIds('irrigation')).toEqual([id]);
  });

  it('removes U+0000 from extracted text', async () => {
    const { id } = await createDocumentWithFile(secretariat, createDocx(['Irri&#0;gation canal']));
    await server.runPendingJobs();

    expect(await searchIds('irrigation canal')).toEqual([id]);
  });

  it('stops finding a file as soon as it is removed', async () => {
    const { id } = await createDocumentWithFile(secretariat, createDocx(['Irrigation']));
    await server.runPendingJobs();
    await editTestDocument(secretariat, id, { fileIds: [] });

    expect(await searchIds('irrigation')).toEqual([]);
  });

  it('does not index a file that was removed before its job ran', async () => {
    const { id } = await createDocumentWithFile(secretariat, createDocx(['Irrigation']));
    await editTestDocument(secretariat, id, { fileIds: [] });
    await server.runPendingJobs();

    expect(await searchIds('irrigation')).toEqual([]);
  });

  it('still finds a file after another field is edited', async () => {
    const { id } = await createDocumentWithFile(secretariat, createDocx(['Irrigation']));
    await server.runPendingJobs();
    await editTestDocument(secretariat, id, { title: 'Ferry' });

    expect(await searchIds('irrigation')).toEqual([id]);
  });
});

describe('access', () => {
  it("hides another unit's document", async () => {
    const id = await createScannedDocument('Irrigation', {
      accessUnitIds: [organisation.unitIds.division],
    });

    expect(await searchIds('irrigation', organisation.member)).toEqual([id]);
    expect(await searchIds('irrigation', organisation.financeMember)).toEqual([]);
  });

  it("hides another organisation's document", async () => {
    await createScannedDocument('Irrigation', { isVisibleToAllUnits: true });
    const { admin } = await createTestOrganisation(server);

    expect(await searchIds('irrigation', admin)).toEqual([]);
  });

  it('hides a discarded draft', async () => {
    const id = await createScannedDocument('Irrigation', { isDraft: true });
    await requireSuccess(secretariat.post(`/documents/${id}/discard`));

    expect(await searchIds('irrigation')).toEqual([]);
  });
});
