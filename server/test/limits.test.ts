// The limits on files, titles, pages, groups, invitees and the unit tree are tested with their areas.
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createRegisteredDocument, createTestOrganisation } from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer({ requestsPerMinute: 50 });
const organisation = await createTestOrganisation(server);
const { member } = organisation;
const { id } = await createRegisteredDocument(organisation);

const createIds = length => Array.from({ length }, () => randomUUID());

it('refuses 51 files on a document', async () => {
  const response = await member.post('/documents', {
    direction: 'internal',
    title: 'Letter',
    fileIds: createIds(51),
  });

  expect(response.body).toEqual({
    code: 'TOO_MANY_ITEMS',
    params: { field: 'fileIds', maximum: 50 },
  });
});

it('refuses 51 signers', async () => {
  const response = await member.post(`/documents/${id}/request-signatures`, {
    fileIds: createIds(1),
    signerIds: createIds(51),
    mode: 'parallel',
  });

  expect(response.body).toEqual({
    code: 'TOO_MANY_ITEMS',
    params: { field: 'signerIds', maximum: 50 },
  });
});

it('accepts a comment of 10,000 characters', async () => {
  expect(
    (await member.post(`/documents/${id}/comments`, { comment: 'ກ'.repeat(10_000) })).status,
  ).toBe(200);
});

it('refuses a comment of 10,001 characters', async () => {
  expect(
    (await member.post(`/documents/${id}/comments`, { comment: 'ກ'.repeat(10_001) })).body.code,
  ).toBe('TEXT_TOO_LONG');
});

it('refuses a question of 10,001 characters', async () => {
  expect(
    (await member.root.post('/laws/answers', { question: 'ກ'.repeat(10_001) })).body.code,
  ).toBe('TEXT_TOO_LONG');
});

it('refuses a name of 501 characters', async () => {
  expect(
    (await member.root.put('/me', { displayName: 'ກ'.repeat(501), language: 'lo' })).body.code,
  ).toBe('TEXT_TOO_LONG');
});

it('refuses the first request past the rate limit', async () => {
  const responses = await Promise.all(
    Array.from({ length: 51 }, () => organisation.financeMember.get('/units')),
  );

  expect(responses.filter(response => response.status === 429)).toHaveLength(1);
});
