import { exec } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import {
  addSignature,
  downloadCurrentFile,
  openSignRequest,
  verifySignatures,
} from '../signatures/support.ts';
import { createTestDocument, uploadTestFile } from '../support/factories.ts';
import { createDeployment } from './support/deployment.ts';

const deployment = await createDeployment();
const node = await deployment.startNode();
const admin = await deployment.createOrganisation(node);

async function createSignedDocument(client) {
  const file = await uploadTestFile(client);
  const { id } = await createTestDocument(client, { fileIds: [file.id] });
  const document = await openSignRequest(client, { documentId: id, fileId: file.id }, [admin]);
  await addSignature(client, document);
  return document;
}

async function verifyDocument(client, document) {
  return verifySignatures(await downloadCurrentFile(client, document));
}

/** Runs the shell block of docs/operations.md that starts with `firstWord`. */
async function runDocumentedCommands(firstWord, settings) {
  const manual = await readFile(new URL('../../../docs/operations.md', import.meta.url), 'utf8');
  const [, commands] = manual.match(new RegExp(`\`\`\`sh\n(${firstWord}[^\`]+)\`\`\``));
  const env = { ...process.env, ...settings, BACKUP_DIRECTORY: deployment.directory };
  await promisify(exec)(`set -e\n${commands}`, { env });
}

it('carries a document from sign-in to signed', async () => {
  const document = await createSignedDocument(admin.on(node));

  expect(await verifyDocument(admin.on(node), document)).toMatchObject([
    { isValid: true, coversWholeFile: true },
  ]);
});

it('keeps signatures valid and signing keys usable through the documented backup and restore', async () => {
  const document = await createSignedDocument(admin.on(node));
  await runDocumentedCommands('pg_dump', deployment.env);
  const settings = {
    DATABASE_URL: await createTemporaryDatabase(),
    STORAGE_DIRECTORY: join(deployment.directory, 'restored'),
  };
  onTestFinished(() => dropDatabase(settings.DATABASE_URL));

  await runDocumentedCommands('pg_restore', settings);

  const restoredNode = await deployment.startNode(settings);
  onTestFinished(() => restoredNode.stop());
  const client = admin.on(restoredNode);
  const [oldSignature] = await verifyDocument(client, document);
  const [newSignature] = await verifyDocument(client, await createSignedDocument(client));
  expect(oldSignature).toMatchObject({ isValid: true, coversWholeFile: true });
  expect(newSignature).toEqual(oldSignature);
});
