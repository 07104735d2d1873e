import { createRegisteredDocument, getDocument } from '../support/factories.ts';

/** A registered document of `member`, with the forwarding requests that act on it. */
export async function createDocumentToForward(organisation) {
  const { admin, member } = organisation;
  const { id: documentId } = await createRegisteredDocument(organisation);

  async function forwardTo(type, id, routeSnapshot = undefined) {
    return member.post(`/documents/${documentId}/forward`, {
      recipient: { type, id },
      routeSnapshot: routeSnapshot ?? (await member.get('/forward-route')).body,
      instruction: 'Please reply',
    });
  }

  /** Returns the newest open forward or, if none is open, the newest. */
  async function getForward() {
    return (await getDocument(admin, documentId)).forwards[0];
  }

  async function handleForward(handler, command, body = {}) {
    const { id, stepIndex } = await getForward();
    return handler.post(`/forwards/${id}/${command}`, { stepIndex, ...body });
  }

  async function canRead(client) {
    return (await client.get(`/documents/${documentId}`)).status === 200;
  }

  return { documentId, forwardTo, getForward, handleForward, canRead };
}
