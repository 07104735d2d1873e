import { describe, expect, it } from 'vitest';
import { getSampleLawPath } from '../../dev/sample/seedLaws.ts';
import {
  importNationalLibrary,
  readManifest,
} from '../../src/modules/laws/importNationalLibrary.ts';
import { selectPassage } from '../../src/modules/laws/selectPassage.ts';
import { createTestOrganisation, createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { askQuestion, createTestLaw, parkingText } from './support.ts';

const server = await startTestServer();
await importNationalLibrary(server.context, await readManifest(getSampleLawPath('manifest.json')));
const user = await createTestUser(server);
const NO_MATCH = { passage: [], citations: [] };

const listHighlights = passage =>
  passage.filter(segment => segment.isMatch).map(segment => segment.text);

it("cites the law's title, number and article to a user with no organisation", async () => {
  const { citations } = await askQuestion(
    user,
    'How soon must an incoming letter be registered on arrival?',
  );

  expect(citations[0]).toMatchObject({
    lawTitle: 'Sample Records Regulation',
    lawNo: '01/SAMPLE',
    articleNo: '3',
  });
});

it('gives at most three citations', async () => {
  expect((await askQuestion(user, 'ລາພັກ')).citations).toHaveLength(3);
});

it.each([
  ['without spaces', 'ລາພັກປະຈຳປີໄດ້ຈັກມື້', '5'],
  ['with another spelling of ຳ', 'ລາພັກປະຈໍາປີ', '5'],
  ['in everyday words', 'ເຈັບປ່ວຍ ຕ້ອງມີໃບຢັ້ງຢືນບໍ່', '6'],
  ['with other word endings', 'destroying documents', '9'],
])('answers a question %s', async (_name, question, articleNo) => {
  expect((await askQuestion(user, question)).citations[0].articleNo).toBe(articleNo);
});

it.each([
  'What is the price of coffee?',
  'ລາຄາກາເຟເທົ່າໃດ',
  'what is it?',
  '%_?',
  'Can an office keep a dog or a parrot?',
])('refuses %j', async question => {
  expect(await askQuestion(user, question)).toEqual(NO_MATCH);
});

describe('a reference to an article', () => {
  it.each([
    ['Article 7 of the records regulation', '01/SAMPLE'],
    ['what does art. 7 of 01/SAMPLE say?', '01/SAMPLE'],
    ['ມາດຕາເຈັດ ລະບຽບການລາພັກ', '02/ຕົວຢ່າງ'],
    ['ລະບຽບເວລາເຮັດວຽກ ມາດຕາ ໗ ວ່າແນວໃດ', '02/ຕົວຢ່າງ'],
    ['Article 7 on confidential documents', '01/SAMPLE'],
  ])('resolves %j', async (question, lawNo) => {
    expect((await askQuestion(user, question)).citations).toMatchObject([
      { lawNo, articleNo: '7' },
    ]);
  });

  it('finds a Lao law by its English subject', async () => {
    const { admin, orgId } = await createTestOrganisation(server);
    const law = await createTestLaw(admin, parkingText, { lawTitle: 'ກົດໝາຍວ່າດ້ວຍທີ່ດິນ' });

    expect((await askQuestion(admin, 'Article 2 of the land law', orgId)).citations).toMatchObject([
      { lawId: law.id, articleNo: '2' },
    ]);
  });

  it.each(['Article 7 of the mining law', 'Article 70 of the records regulation'])(
    'refuses %j',
    async question => {
      expect(await askQuestion(user, question)).toEqual(NO_MATCH);
    },
  );
});

describe('the passage', () => {
  it('highlights the words of the question', () => {
    expect(
      listHighlights(
        selectPassage('It shall register every incoming letter.', 'registering incoming letters'),
      ),
    ).toEqual(['register', 'incoming letter']);
  });

  it('highlights Lao text in its stored spelling', () => {
    expect(listHighlights(selectPassage('ໃຫ້ລາຍງານປະຈໍາປີຕໍ່ຫົວໜ້າ.', 'ປະຈຳປີ'))).toEqual(['ປະຈໍາປີ']);
  });

  it('starts at the matching sentence of a long article', () => {
    const filler = 'This sentence is about another subject. '.repeat(30);
    const passage = selectPassage(`${filler}The seal is red. ${filler}`, 'seal');

    expect(passage[0].text).toBe('… The ');
  });

  it('holds only stored text', () => {
    const text = 'ການຂໍລາພັກ ໃຫ້ປະຕິບັດດັ່ງນີ້:\n1. ຍື່ນໃບສະເໜີຕໍ່ຫົວໜ້າພະແນກ;\n2. ມອບວຽກ.';

    expect(
      selectPassage(text, 'ລາພັກ ໃບສະເໜີ')
        .map(segment => segment.text)
        .join(''),
    ).toBe(text);
  });
});
