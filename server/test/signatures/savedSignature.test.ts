import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createSigningDocument, postSignature, strokes } from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { director, minister, admin } = organisation;

describe('the saved signature', () => {
  it('is kept when a signer asks for that', async () => {
    const document = await createSigningDocument(organisation, [director]);

    await requireSuccess(postSignature(director, document, { savesDrawing: true }));

    expect((await director.root.get('/me/signature')).body).toEqual({ strokes });
  });

  it('is not shown to another user', async () => {
    await requireSuccess(minister.root.put('/me/signature', { strokes }));

    expect((await admin.root.get('/me/signature')).body).toEqual({ strokes: null });
  });

  it('can be deleted', async () => {
    await requireSuccess(minister.root.put('/me/signature', { strokes }));

    await requireSuccess(minister.root.put('/me/signature', { strokes: null }));

    expect((await minister.root.get('/me/signature')).body).toEqual({ strokes: null });
  });
});
