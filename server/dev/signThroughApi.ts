import type { LightMyRequestResponse } from 'fastify';
import { AppError, type ErrorDetail } from '../src/errors.ts';
import { createSession } from '../src/modules/accounts/verifyCode.ts';
import type { DocumentDetail } from '../src/modules/documents/schemas.ts';
import {
  createOrganisation,
  DEFAULT_TIME_ZONE,
} from '../src/modules/organisations/createOrganisation.ts';
import type { LocalServer } from './localServer.ts';
import { insertMember } from './members.ts';
import { createSampleStrokes } from './sample/signatureStrokes.ts';

interface Client {
  userId: string;
  /** Sends a POST if there is a `payload`, and otherwise a GET. Throws an AppError on a refusal. */
  send(path: string, payload?: object): Promise<LightMyRequestResponse>;
}

export interface SigningClients {
  owner: Client;
  signers: Client[];
}

const SIGNER_NAMES = ['ນາງ ນ້ຳທິບ ແກ້ວມະນີ', 'Nguyễn Thị Hằng'];

async function createClient({ app }: LocalServer, orgId: string, userId: string): Promise<Client> {
  const token = await createSession(app.context, userId, {
    deviceId: userId,
    deviceName: 'PDF check',
  });
  async function send(path: string, payload?: object): Promise<LightMyRequestResponse> {
    const response = await app.inject({
      method: payload ? 'POST' : 'GET',
      url: `/orgs/${orgId}${path}`,
      payload,
      headers: {
        authorization: `Bearer ${token}`,
        ...(Buffer.isBuffer(payload) && { 'content-type': 'application/octet-stream' }),
      },
    });
    if (response.statusCode === 200) return response;
    const { code, params } = response.json<ErrorDetail>();
    throw new AppError(code, params);
  }
  return { userId, send };
}

export async function createSigningClients(server: LocalServer): Promise<SigningClients> {
  const { context } = server.app;
  const { orgId, rootUnitId, adminId } = await createOrganisation(context, {
    name: 'PDF Check Office',
    timeZone: DEFAULT_TIME_ZONE,
    admin: { channel: 'email', address: 'owner@example.la' },
    adminName: 'Owner',
  });
  const signers: Client[] = [];
  for (const [index, displayName] of SIGNER_NAMES.entries()) {
    const { userId } = await insertMember(context, {
      orgId,
      unitId: rootUnitId,
      role: 'member',
      email: `signer${index}@example.la`,
      displayName,
    });
    signers.push(await createClient(server, orgId, userId));
  }
  return { owner: await createClient(server, orgId, adminId), signers };
}

/** Uploads `pdf`, has each signer sign its first page, and returns the final version. */
export async function signThroughApi(
  { owner, signers }: SigningClients,
  pdf: Buffer,
): Promise<Buffer> {
  const fileIds = [(await owner.send('/files?name=check.pdf', pdf)).json().id];
  const { id } = (
    await owner.send('/documents', { direction: 'internal', title: 'PDF check', fileIds })
  ).json();
  const getSignRequest = async () =>
    (await owner.send(`/documents/${id}`)).json<DocumentDetail>().signRequest;

  await owner.send(`/documents/${id}/request-signatures`, {
    fileIds,
    mode: 'sequential',
    signerIds: signers.map(signer => signer.userId),
  });
  for (const [index, signer] of signers.entries()) {
    await signer.send(`/sign-requests/${(await getSignRequest())?.id}/sign`, {
      strokes: createSampleStrokes(4 + index),
      placement: { pageNumber: 1, x: 0.08 + 0.48 * index, y: 0.78, width: 0.36, height: 0.13 },
    });
  }
  return (await owner.send(`/documents/${id}/files/${(await getSignRequest())?.currentFileId}`))
    .rawPayload;
}
