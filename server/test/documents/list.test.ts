import { beforeEach, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import {
  createSubmittedDocument,
  createTestDocument,
  createTestOrganisation,
  listDocumentIds,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, secretariat;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ secretariat } = organisation);
});

it('filters by direction and status', async () => {
  const { id } = await createTestDocument(secretariat, { direction: 'outgoing' });
  await createTestDocument(secretariat, { direction: 'outgoing', isDraft: true });
  await createTestDocument(secretariat, { direction: 'internal' });

  expect(await listDocumentIds(secretariat, 'direction=outgoing&status=registered')).toEqual([id]);
});

it('pages through documents of the same instant without loss or repetition', async () => {
  server.clock.set(new Date());
  const documents = await Promise.all(
    Array.from({ length: 5 }, () => createTestDocument(secretariat)),
  );

  const firstPage = await requireSuccess(secretariat.get('/documents?limit=3'));
  const secondPage = await requireSuccess(
    secretariat.get(`/documents?limit=3&cursor=${firstPage.nextCursor}`),
  );

  const listedIds = [...firstPage.items, ...secondPage.items].map(document => document.id);
  expect(listedIds.sort()).toEqual(documents.map(document => document.id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it.each(['limit=101', 'cursor=bm90LWpzb24', 'status=unknown'])(
  'refuses the query %s',
  async query => {
    expect((await secretariat.get(`/documents?${query}`)).status).toBe(400);
  },
);

it.each([
  ['ກອງປະຊຸມງົບປະມານປະຈຳປີ', 'ງົບປະມານ'],
  ['ປະຈຳປີ', 'ປະຈໍາ'],
  ['ໜັງສືເຊີນ', 'ຫນັງສື'],
  ['Kế hoạch đào tạo', 'ke hoach dao'],
  ['Target of 100% coverage', '100%'],
])('finds "%s" by "%s"', async (title, search) => {
  const { id } = await createTestDocument(secretariat, { title });
  await createTestDocument(secretariat, { title: 'Plan for 1000 villages' });

  expect(await listDocumentIds(secretariat, `search=${encodeURIComponent(search)}`)).toEqual([id]);
});

it('treats an underscore in a search as text', async () => {
  await createTestDocument(secretariat, { title: 'a-b' });

  expect(await listDocumentIds(secretariat, 'search=a_b')).toEqual([]);
});

it('puts a waiting approval on Home', async () => {
  const { id } = await createSubmittedDocument(organisation);

  const { taskGroups } = await requireSuccess(organisation.divisionHead.get('/home'));

  expect(taskGroups.filter(group => group.count > 0)).toMatchObject([
    { kind: 'approve', count: 1, documents: [{ id }] },
  ]);
});
