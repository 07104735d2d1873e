import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { afterAll, expect, it, vi } from 'vitest';
import { createS3Storage } from '../../src/adapters/s3Storage.ts';
import { limits } from '../../src/limits.ts';
import { createTestDocument, uploadTestFile } from '../support/factories.ts';
import { createDeployment, findFreePort, WAIT } from './support/deployment.ts';

const deployment = await createDeployment();
const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** Starts the SeaweedFS executable at SEAWEEDFS_PATH on loopback, and returns its S3 address. */
async function startSeaweedFs() {
  const directory = join(deployment.directory, 'seaweedfs');
  await mkdir(directory);
  const identity = {
    name: 'test',
    actions: ['Admin', 'Read', 'Write', 'List'],
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
  };
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const s3Port = await findFreePort();
  const options = [
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.volumeSizeLimitMB=64',
    '-master.telemetry=false',
    '-s3',
    `-s3.config=${directory}/s3.json`,
    `-s3.port=${s3Port}`,
  ];
  for (const name of [
    'master.port',
    'master.port.grpc',
    'volume.port',
    'volume.port.grpc',
    'filer.port',
    'filer.port.grpc',
    's3.port.grpc',
  ]) {
    options.push(`-${name}=${await findFreePort()}`);
  }
  const child = spawn(process.env.SEAWEEDFS_PATH, ['server', ...options], {
    cwd: directory,
    stdio: 'ignore',
  });
  afterAll(() => child.kill('SIGKILL'));
  return `http://127.0.0.1:${s3Port}`;
}

const s3Options = {
  endpoint: await startSeaweedFs(),
  region: 'us-east-1',
  bucket: 'champa',
  ...credentials,
};
const client = new S3Client({ ...s3Options, credentials, forcePathStyle: true });
await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: s3Options.bucket })), {
  ...WAIT,
  interval: 1000,
});

// SeaweedFS accepts requests before its volume server has registered.
await vi.waitFor(() => createS3Storage(s3Options).write('ready', Buffer.from('1'), 1), WAIT);

const node = await deployment.startNode({
  STORAGE_DIRECTORY: '',
  S3_ENDPOINT: s3Options.endpoint,
  S3_BUCKET: s3Options.bucket,
  S3_ACCESS_KEY_ID: credentials.accessKeyId,
  S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
});
const admin = (await deployment.createOrganisation(node)).on(node);

async function attachFile(name, bytes) {
  const file = await uploadTestFile(admin, name, bytes);
  const { id } = await createTestDocument(admin, { fileIds: [file.id] });
  return `/documents/${id}/files/${file.id}`;
}

it('returns a 25 MB file unchanged', async () => {
  const bytes = Buffer.concat([Buffer.from('data'), randomBytes(limits.fileBytes - 4)]);

  const response = await admin.get(await attachFile('large.bin', bytes));

  expect(response.bytes.equals(bytes)).toBe(true);
});

it('renders a page of a stored PDF', async () => {
  const response = await admin.get(`${await attachFile('letter.pdf')}/pages/1`);

  expect(response.headers['content-type']).toBe('image/webp');
});

it('removes the objects under one prefix only', async () => {
  const storage = createS3Storage(s3Options);
  await storage.write('a/content', Buffer.from('1'), 1);
  await storage.write('ab/content', Buffer.from('2'), 1);

  await storage.removeAll('a');

  expect(await storage.read('a/content')).toBeNull();
  expect(await (await storage.read('ab/content')).toArray()).toEqual([Buffer.from('2')]);
});
