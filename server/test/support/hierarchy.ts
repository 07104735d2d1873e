import { requireSuccess } from './client.ts';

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

export async function countTasks(client, kind) {
  return (await requireSuccess(client.get('/home'))).taskGroups.find(group => group.kind === kind)
    .count;
}
