import { and, eq } from 'drizzle-orm';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { requireSuccess } from './client.ts';
import { getDocument } from './factories.ts';

/** Changes some fields of a unit and keeps the rest. */
export async function changeUnit({ admin }, unitId, changes) {
  const units = await requireSuccess(admin.get('/units'));
  const { name, parentUnitId, head } = units.find(unit => unit.id === unitId);
  return admin.put(`/units/${unitId}`, {
    name,
    parentUnitId,
    headUserId: head?.id ?? null,
    ...changes,
  });
}

export function setHead(organisation, unitId, head) {
  return requireSuccess(changeUnit(organisation, unitId, { headUserId: head?.userId ?? null }));
}

export function removeMember({ admin }, member, successor = undefined) {
  return admin.post(`/members/${member.userId}/remove`, { successorId: successor?.userId ?? null });
}

/** By default the appointment covers any date that a test runs on. */
export function appointDeputy(principal, deputy, startDate = '2000-01-01', endDate = '2199-01-01') {
  return principal.post('/appointments', {
    principalId: principal.userId,
    deputyId: deputy.userId,
    startDate,
    endDate,
  });
}

export async function getPendingStep(client, documentId) {
  return (await getDocument(client, documentId)).approvalSteps.find(
    step => step.decision === 'pending',
  );
}

export async function listItems(client, path) {
  return (await requireSuccess(client.get(path))).items;
}

export async function countTasks(client, kind) {
  return (await requireSuccess(client.get('/home'))).taskGroups.find(group => group.kind === kind)
    .count;
}

export function countNotifications({ database }, { userId }, kind) {
  return database.$count(
    notifications,
    and(eq(notifications.userId, userId), eq(notifications.kind, kind)),
  );
}
