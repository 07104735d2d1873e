import { and, eq, gte, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { AppError, requireFound } from '../../errors.ts';
import { getUser } from '../accounts/profile.ts';
import { runWithExclusiveHierarchyLock } from '../administration/hierarchyLock.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { loadMemberContext } from '../organisations/memberContext.ts';
import {
  assertMembersExist,
  filterActiveMemberIds,
  publishMembershipChange,
} from '../organisations/members.ts';
import type { NewAppointment } from './schemas.ts';
import { actingAppointments } from './tables.ts';

type AppointmentRow = typeof actingAppointments.$inferSelect;

function assertCanManage({ userId, role }: MemberContext, principalId: string): void {
  if (principalId !== userId && role !== 'admin') throw new AppError('FORBIDDEN');
}

/** Notifies the principal and the deputy, whose inboxes then reload. */
async function publishAppointmentChange(
  context: MemberContext,
  { id, principalId, deputyId }: AppointmentRow,
  kind: 'appointment_created' | 'appointment_revoked',
): Promise<void> {
  const { orgId } = context;
  const memberIds = await filterActiveMemberIds(context, [principalId, deputyId]);
  const params = {
    principal: (await getUser({ ...context, userId: principalId })).displayName,
    deputy: (await getUser({ ...context, userId: deputyId })).displayName,
  };
  await notifyUsers(context, memberIds, {
    orgId,
    kind,
    actorId: context.userId,
    subjectId: id,
    params,
  });
  for (const memberId of memberIds) await publishMembershipChange(context, orgId, memberId);
}

async function assertValidAppointment(
  context: MemberContext,
  { principalId, deputyId, startDate, endDate }: NewAppointment,
): Promise<void> {
  const { database, orgId, today } = context;
  await assertMembersExist(context, [principalId], 'principalId');
  if ((await loadMemberContext(context, orgId, principalId)).role === 'member')
    throw new AppError('PRINCIPAL_NOT_APPROVER', { field: 'principalId' });
  await assertMembersExist(context, [deputyId], 'deputyId');
  if (deputyId === principalId) throw new AppError('DEPUTY_IS_PRINCIPAL', { field: 'deputyId' });
  if (endDate < startDate) throw new AppError('END_DATE_BEFORE_START', { field: 'endDate' });
  if (endDate < today) throw new AppError('END_DATE_IN_PAST', { field: 'endDate' });

  const overlapCount = await database.$count(
    actingAppointments,
    and(
      eq(actingAppointments.orgId, orgId),
      eq(actingAppointments.principalId, principalId),
      isNull(actingAppointments.revokedAt),
      lte(actingAppointments.startDate, endDate),
      gte(actingAppointments.endDate, startDate),
    ),
  );
  if (overlapCount > 0) throw new AppError('APPOINTMENT_OVERLAP');
}

export function createAppointment(
  context: MemberContext,
  fields: NewAppointment,
): Promise<AppointmentRow> {
  return runWithExclusiveHierarchyLock(context, async context => {
    const { database, clock, orgId } = context;
    assertCanManage(context, fields.principalId);
    await assertValidAppointment(context, fields);
    const appointment = getOnlyRow(
      await database
        .insert(actingAppointments)
        .values({ ...fields, orgId, createdAt: clock.now() })
        .returning(),
    );
    await publishAppointmentChange(context, appointment, 'appointment_created');
    return appointment;
  });
}

/** Revokes the active and upcoming appointments that match `condition`, and returns their count. */
async function revokeMatchingAppointments(
  context: MemberContext,
  condition: SQL | undefined,
): Promise<number> {
  const { database, clock, orgId, today } = context;
  const revokedRows = await database
    .update(actingAppointments)
    .set({ revokedAt: clock.now() })
    .where(
      and(
        eq(actingAppointments.orgId, orgId),
        isNull(actingAppointments.revokedAt),
        gte(actingAppointments.endDate, today),
        condition,
      ),
    )
    .returning();
  for (const row of revokedRows)
    await publishAppointmentChange(context, row, 'appointment_revoked');
  return revokedRows.length;
}

export function revokeAppointment(context: MemberContext, appointmentId: string): Promise<void> {
  return runWithExclusiveHierarchyLock(context, async context => {
    const isThisAppointment = and(
      eq(actingAppointments.id, appointmentId),
      eq(actingAppointments.orgId, context.orgId),
    );
    const [appointment] = await context.database
      .select()
      .from(actingAppointments)
      .where(isThisAppointment);
    assertCanManage(context, requireFound(appointment).principalId);
    if ((await revokeMatchingAppointments(context, isThisAppointment)) === 0)
      throw new AppError('APPOINTMENT_CLOSED');
  });
}

/** Revokes the appointments that name `userId` in one of `columns`. The caller holds the hierarchy lock. */
export async function revokeAppointmentsOfMember(
  context: MemberContext,
  userId: string,
  columns: ('principalId' | 'deputyId')[],
): Promise<void> {
  await revokeMatchingAppointments(
    context,
    or(...columns.map(column => eq(actingAppointments[column], userId))),
  );
}
