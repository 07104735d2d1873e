import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { createPhoto } from './files';

/** Registers a document with two photographed pages, owned by the user of `ownerApi`. */
export async function createLetter(ownerApi, title) {
  const { buffer } = await createPhoto();
  const fileIds = [];
  for (const name of ['page-1.jpg', 'page-2.jpg'])
    fileIds.push((await ownerApi.call('POST', `/files?name=${name}`, buffer)).id);
  const { id } = await ownerApi.call('POST', '/documents', {
    direction: 'internal',
    title,
    fileIds,
  });
  return { id, fileIds };
}

export async function createSignRequest(ownerApi, title, signerApis) {
  const { id, fileIds } = await createLetter(ownerApi, title);
  await ownerApi.call('POST', `/documents/${id}/request-signatures`, {
    fileIds,
    mode: 'sequential',
    signerIds: signerApis.map(api => api.userId),
  });
  return id;
}

export function getMark({ getByRole, t }) {
  return getByRole('img', t('signing.yourMark'));
}

/** Draws a wave on the pad with pointer events. */
export async function drawSignature({ page, getByRole, t }) {
  const pad = getByRole('img', t('signing.pad'));
  await expect(pad).toBeVisible();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.15, y + height * 0.45);
  await page.mouse.down();
  for (let step = 1; step <= 28; step += 1)
    await page.mouse.move(
      x + width * (0.15 + step * 0.025),
      y + height * (0.45 - Math.sin(step * 0.8) * (0.28 - step * 0.007)),
    );
  await page.mouse.up();
}

/** Drags from near the top left of `locator` by the given pixels. */
export async function dragBy(page, locator, deltaX, deltaY) {
  const { x, y } = await locator.boundingBox();
  await page.mouse.move(x + 15, y + 15);
  await page.mouse.down();
  await page.mouse.move(x + 15 + deltaX, y + 15 + deltaY, { steps: 10 });
  await page.mouse.up();
}

/** The test server's port is not that of its public address, so only the path is kept. */
export async function getVerificationUrl(server, api, documentId) {
  const { signRequest } = await api.call('GET', `/documents/${documentId}`);
  return `${server.serverUrl}${new URL(signRequest.verificationUrl).pathname}`;
}

/** Answers the next download of an attachment with half of its bytes, and then drops the connection. */
export function interruptNextDownload(page) {
  async function sendHalf(route) {
    const body = await (await route.fetch()).body();
    const server = createServer((_request, response) => {
      response.writeHead(200, { 'content-length': body.length });
      response.write(body.subarray(0, body.length / 2), () => response.destroy());
      server.close();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await route.continue({ url: `http://127.0.0.1:${server.address().port}` });
  }
  return page.route(/\/files\/[\w-]+$/, sendHalf, { times: 1 });
}
