import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { eq } from 'drizzle-orm';
import { insertMember, insertUnit, insertUser } from '../../dev/members.ts';
import { createSession } from '../../src/modules/accounts/verifyCode.ts';
import { createOrganisation } from '../../src/modules/organisations/createOrganisation.ts';
import { memberships } from '../../src/modules/organisations/tables.ts';
import { createClient, listItems, requireSuccess } from './client.ts';

export function createEmail() {
  return `${randomUUID()}@example.la`;
}

async function signIn(server, userId, prefix = '') {
  const token = await createSession(server.context, userId, {
    deviceId: randomUUID(),
    deviceName: 'Test phone',
  });
  return {
    ...createClient(server, token, prefix),
    root: createClient(server, token),
    userId,
    token,
  };
}

/** A signed-in user with no organisation. */
export async function createTestUser(server, displayName = 'Test user') {
  return signIn(server, await insertUser(server.context, { email: createEmail(), displayName }));
}

/** A signed-in member. Its paths are relative to the organisation; `root` takes absolute ones. */
export async function createTestMember(server, { orgId, ...fields }) {
  const member = {
    email: createEmail(),
    displayName: 'Test member',
    role: 'member',
    orgId,
    ...fields,
  };
  const { userId } = await insertMember(server.context, member);
  return { ...(await signIn(server, userId, `/orgs/${orgId}`)), unitId: member.unitId };
}

/**
 * ministry (minister, admin)
 * ├ cabinet (secretariat; no head)
 * ├ department (director)
 * │ └ division (divisionHead, member)
 * └ finance (financeMember; no head)
 */
export async function createTestOrganisation(server, name = `Ministry ${randomUUID()}`) {
  const { context } = server;
  const { orgId, joinCode, rootUnitId, adminId } = await createOrganisation(context, {
    name,
    timeZone: 'Asia/Vientiane',
    admin: { channel: 'email', address: createEmail() },
    adminName: 'Admin',
  });
  const addUnit = (name, parentUnitId) => insertUnit(context, { orgId, name, parentUnitId });
  const addMember = (displayName, unitId, role, isHead = false) =>
    createTestMember(server, { orgId, displayName, unitId, role, isHead });

  const department = await addUnit('Department', rootUnitId);
  const unitIds = {
    ministry: rootUnitId,
    department,
    division: await addUnit('Division', department),
    cabinet: await addUnit('Cabinet', rootUnitId),
    finance: await addUnit('Finance', rootUnitId),
  };
  return {
    orgId,
    joinCode,
    name,
    unitIds,
    admin: await signIn(server, adminId, `/orgs/${orgId}`),
    minister: await addMember('Minister', unitIds.ministry, 'approver', true),
    director: await addMember('Director', unitIds.department, 'approver', true),
    divisionHead: await addMember('Division head', unitIds.division, 'approver', true),
    member: await addMember('Member', unitIds.division, 'member'),
    secretariat: await addMember('Secretariat', unitIds.cabinet, 'secretariat'),
    financeMember: await addMember('Finance member', unitIds.finance, 'member'),
  };
}

/** Marks a membership as removed, without the handover that the admin's route performs. */
export function deactivateMember({ database, clock }, { userId }) {
  return database
    .update(memberships)
    .set({ status: 'removed', removedAt: clock.now() })
    .where(eq(memberships.userId, userId));
}

/** One page for each of `pageTexts`, which must be Latin. */
export async function createTextPdf(pageTexts) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) pdf.addPage().drawText(text, { x: 50, y: 700 });
  return Buffer.from(await pdf.save());
}

export function createPdf(pageCount = 1) {
  return createTextPdf(Array.from({ length: pageCount }, (_, index) => `Page ${index + 1}`));
}

export async function uploadTestFile(client, name = 'letter.pdf', bytes = undefined) {
  return requireSuccess(client.upload(name, bytes ?? (await createPdf())));
}

export function createTestDocument(client, fields = {}) {
  return requireSuccess(
    client.post('/documents', { direction: 'internal', title: 'Test document', ...fields }),
  );
}

export function getDocument(client, documentId) {
  return requireSuccess(client.get(`/documents/${documentId}`));
}

export async function listDocumentIds(client, query = '') {
  return (await listItems(client, `/documents?${query}`)).map(document => document.id);
}

/** A registered document owned by the organisation's `member`. */
export async function createRegisteredDocument({ member, secretariat }, fields = {}) {
  const { id } = await createTestDocument(member, fields);
  return requireSuccess(secretariat.post(`/documents/${id}/register`));
}

/** A document of `member` that waits for `divisionHead`, then `director`, then `minister`. */
export async function createSubmittedDocument(organisation, fields = {}) {
  const { id } = await createRegisteredDocument(organisation, fields);
  return requireSuccess(organisation.member.post(`/documents/${id}/submit`));
}

export async function getPendingStep(client, documentId) {
  const { approvalSteps } = await getDocument(client, documentId);
  return approvalSteps.find(step => step.decision === 'pending');
}

export async function getPendingApprovalId(client, documentId) {
  return (await getPendingStep(client, documentId)).approvalId;
}

export async function decideDocument(
  approver,
  documentId,
  decision = 'approve',
  comment = 'Test comment',
) {
  return requireSuccess(
    approver.post(`/approvals/${await getPendingApprovalId(approver, documentId)}/${decision}`, {
      comment,
    }),
  );
}

export async function createApprovedDocument(organisation, fields = {}) {
  const { id } = await createSubmittedDocument(organisation, fields);
  await decideDocument(organisation.divisionHead, id);
  await decideDocument(organisation.director, id);
  return decideDocument(organisation.minister, id);
}

/** Returns the document's audit actions, oldest first. */
export async function listAuditActions(client, documentId) {
  const events = await listItems(client, `/documents/${documentId}/timeline?limit=100`);
  return events.map(event => event.action).reverse();
}

export async function countAuditEvents(client, documentId, action) {
  return (await listAuditActions(client, documentId)).filter(other => other === action).length;
}
