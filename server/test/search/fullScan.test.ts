import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSearchKey } from '../../src/text/searchKey.ts';
import { requireSuccess } from '../support/client.ts';
import { setOcrText } from '../support/documentText.ts';
import { DAY_MS } from '../support/durations.ts';
import { createTestDocument, createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { secretariat, member } = await createTestOrganisation(server);

const character = fc.constantFrom(...'ກນຫໜຳໍ້ຼເແາ aÉ%_预');
const documentArbitrary = fc.record({
  ageDays: fc.constantFrom(0, 1, 59, 60, 61, 300, 600, 660, 3000),
  direction: fc.constantFrom('internal', 'outgoing'),
  isVisibleToAllUnits: fc.boolean(),
  ocrText: fc.string({ unit: character, minLength: 20, maxLength: 80 }),
});

// Each document is indexed as a draft and registered later, which changes its place in the list.
const now = Date.now();
const textsById = new Map();
for (const { ageDays, ocrText, ...fields } of fc.sample(documentArbitrary, {
  seed: 1,
  numRuns: 40,
})) {
  server.clock.set(new Date(now - 4000 * DAY_MS));
  const { id } = await createTestDocument(secretariat, { ...fields, title: 'x', isDraft: true });
  await setOcrText(secretariat, id, ocrText);
  server.clock.set(new Date(now - ageDays * DAY_MS));
  const { refNo } = await requireSuccess(secretariat.post(`/documents/${id}/register`));
  textsById.set(id, [refNo, ocrText]);
}

async function listAllIds(client, parameters) {
  const ids = [];
  let cursor = '';
  do {
    const query = new URLSearchParams({ ...parameters, ...(cursor && { cursor }) });
    const page = await requireSuccess(client.get(`/documents?${query}`));
    ids.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

it.each([
  ['the secretariat', secretariat, {}],
  ['a member with a filter', member, { direction: 'outgoing' }],
])('returns the pages of a full scan to %s', async (_name, client, filters) => {
  server.clock.set(new Date(now));
  const listedIds = await listAllIds(client, filters);

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: character, minLength: 1, maxLength: 4 }), async search => {
      const expectedIds = listedIds.filter(id =>
        textsById.get(id).some(text => createSearchKey(text).includes(createSearchKey(search))),
      );

      expect(await listAllIds(client, { ...filters, search, limit: 7 })).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 60 },
  );
});
