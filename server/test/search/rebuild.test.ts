import { beforeEach, expect, it } from 'vitest';
import { createDocx } from '../../dev/sample/docx.ts';
import { rebuildSearchIndex } from '../../src/modules/search/rebuildSearchIndex.ts';
import { searchPassages } from '../../src/modules/search/tables.ts';
import { createDocumentWithFile } from '../support/documentText.ts';
import { createTestOrganisation, listDocumentIds } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { secretariat } = await createTestOrganisation(server);
const { id } = await createDocumentWithFile(secretariat, createDocx(['Irrigation']), {
  title: 'Bridge',
  ocrText: 'Ferry',
});
await server.runPendingJobs();

beforeEach(async () => {
  await server.database.update(searchPassages).set({ gramHashes: [] });
});

it.each([
  ['title', 'bridge'],
  ['OCR text', 'ferry'],
  ['attachment', 'irrigation'],
])("replaces the outdated passages of a document's %s", async (_name, search) => {
  await rebuildSearchIndex(server.context);
  await server.runPendingJobs();

  expect(await listDocumentIds(secretariat, `search=${search}`)).toEqual([id]);
});
