import { beforeEach, expect, it } from 'vitest';
import { createDocx } from '../../dev/sample/docx.ts';
import { SUMMARY_TIMEOUT_MS } from '../../src/modules/summaries/requestSummary.ts';
import { FLOWING_PAGE_LENGTH } from '../../src/modules/summaries/summarySource.ts';
import { requireSuccess } from '../support/client.ts';
import { createDocumentWithFile, editTestDocument, setOcrText } from '../support/documentText.ts';
import {
  createPdf,
  createTestDocument,
  createTestOrganisation,
  createTextPdf,
  uploadTestFile,
} from '../support/factories.ts';
import { createFakeSummariser } from '../support/fakeSummariser.ts';
import { startTestServer } from '../support/testServer.ts';

const summariser = createFakeSummariser();
const server = await startTestServer({ summariser });
const organisation = await createTestOrganisation(server);
const { secretariat } = organisation;

beforeEach(async () => {
  await server.runPendingJobs();
  summariser.reset();
});

async function createLetter(bytes = createDocx(['Repair the bridge.'])) {
  return (await createDocumentWithFile(secretariat, bytes)).id;
}

function getSummary(documentId) {
  return requireSuccess(secretariat.get(`/documents/${documentId}/summary`));
}

function requestSummary(documentId) {
  return requireSuccess(secretariat.post(`/documents/${documentId}/summary`));
}

async function summariseDocument(documentId) {
  await requestSummary(documentId);
  await server.runPendingJobs();
  return getSummary(documentId);
}

it('is pending until the job has run', async () => {
  const id = await createLetter();
  await requestSummary(id);

  expect(await getSummary(id)).toEqual({ status: 'pending' });
});

it('returns the points and names the method', async () => {
  expect(await summariseDocument(await createLetter())).toEqual({
    status: 'ready',
    points: ['Summary 1'],
    method: 'language_model',
    pageLimit: null,
  });
});

it('reads the OCR text and then the files', async () => {
  const id = await createLetter();
  await setOcrText(secretariat, id, 'ສ້ອມແປງຂົວ');

  await summariseDocument(id);

  expect(summariser.inputs).toEqual([
    { title: 'Test document', text: 'ສ້ອມແປງຂົວ\nRepair the bridge.\n' },
  ]);
});

it('reads only the first 30 pages and says so', async () => {
  const summary = await summariseDocument(await createLetter(await createPdf(31)));

  expect(summary.pageLimit).toBe(30);
  expect(summariser.inputs[0].text).toMatch(/Page 30\n$/);
});

it('reports no cap for exactly 30 pages', async () => {
  expect(await summariseDocument(await createLetter(await createPdf(30)))).toMatchObject({
    pageLimit: null,
  });
});

it('caps a DOCX file by its length', async () => {
  const id = await createLetter(createDocx(['ກ'.repeat(31 * FLOWING_PAGE_LENGTH)]));

  expect(await summariseDocument(id)).toMatchObject({ pageLimit: 30 });
  expect(summariser.inputs[0].text).toHaveLength(30 * FLOWING_PAGE_LENGTH);
});

it('summarises once for concurrent and repeated requests', async () => {
  const id = await createLetter();
  await Promise.all([requestSummary(id), requestSummary(id)]);
  await server.runPendingJobs();

  await summariseDocument(id);

  expect(summariser.inputs).toHaveLength(1);
});

it('keeps the summary when only the title changes', async () => {
  const id = await createLetter();
  await summariseDocument(id);

  await editTestDocument(secretariat, id, { title: 'Ferry' });

  expect(await getSummary(id)).toMatchObject({ status: 'ready' });
});

it('drops the summary when the files change', async () => {
  const id = await createLetter();
  await summariseDocument(id);

  await editTestDocument(secretariat, id, { fileIds: [(await uploadTestFile(secretariat)).id] });

  expect(await getSummary(id)).toEqual({ status: 'none' });
});

it('drops the summary when the OCR text changes', async () => {
  const id = await createLetter();
  await summariseDocument(id);

  await setOcrText(secretariat, id, 'Ferry');

  expect(await getSummary(id)).toEqual({ status: 'none' });
});

it('does not summarise text that changed after the request', async () => {
  const id = await createLetter();
  await requestSummary(id);
  await setOcrText(secretariat, id, 'Ferry');

  await server.runPendingJobs();

  expect(summariser.inputs).toEqual([]);
});

it('refuses a request while the summariser is at capacity', async () => {
  await requestSummary(await createLetter());
  await requestSummary(await createLetter());

  const response = await secretariat.post(`/documents/${await createLetter()}/summary`);

  expect(response).toMatchObject({ status: 503, body: { code: 'SUMMARY_BUSY' } });
});

it('reports a failure of the summariser', async () => {
  summariser.failure = new Error('status 503');

  expect(await summariseDocument(await createLetter())).toMatchObject({
    status: 'failed',
    error: { code: 'SUMMARY_FAILED' },
  });
});

it('summarises again after a failure', async () => {
  const id = await createLetter();
  summariser.failure = new Error('status 503');
  await summariseDocument(id);
  summariser.reset();

  expect(await summariseDocument(id)).toMatchObject({ status: 'ready' });
});

it('reports a request that timed out as failed', async () => {
  const id = await createLetter();
  await requestSummary(id);

  server.clock.advance(SUMMARY_TIMEOUT_MS + 1000);

  expect(await getSummary(id)).toMatchObject({ status: 'failed' });
});

it('reports a PDF without a text layer', async () => {
  expect(await summariseDocument(await createLetter(await createTextPdf([''])))).toMatchObject({
    error: { code: 'SUMMARY_NO_TEXT' },
  });
});

it('refuses a document with no file and no OCR text', async () => {
  const { id } = await createTestDocument(secretariat);

  expect(await secretariat.post(`/documents/${id}/summary`)).toMatchObject({
    status: 422,
    body: { code: 'SUMMARY_NO_TEXT' },
  });
});

it.each(['get', 'post'])("answers %s from another unit's member with 404", async method => {
  const id = await createLetter();
  await summariseDocument(id);

  expect((await organisation.financeMember[method](`/documents/${id}/summary`)).status).toBe(404);
});
