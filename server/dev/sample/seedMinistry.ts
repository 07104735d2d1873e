import { and, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext, MemberContext } from '../../src/context.ts';
import {
  createOrganisation,
  DEFAULT_TIME_ZONE,
} from '../../src/modules/organisations/createOrganisation.ts';
import { requestToJoin } from '../../src/modules/organisations/join.ts';
import { createMemberContext } from '../../src/modules/organisations/memberContext.ts';
import { memberships, organisations } from '../../src/modules/organisations/tables.ts';
import type { SettableClock } from '../clock.ts';
import { insertMember, insertUnit, insertUser } from '../members.ts';
import {
  SAMPLE_ORGANISATION_NAME,
  sampleApplicants,
  samplePeople,
  sampleUnits,
  type SamplePerson,
  type SampleUnit,
} from './people.ts';

export interface SampleMinistry {
  orgId: string;
  unitIds: Record<SampleUnit, string>;
  userIds: Record<SamplePerson, string>;
  clock: SettableClock;
  /** Returns the context of `person` at the clock's current time. */
  getContext(person: SamplePerson): MemberContext;
  /** Returns the date (YYYY-MM-DD) `dayOffset` days from the real today. */
  getDate(dayOffset: number): string;
  /** Stops the clock at `time` (HH:mm) on that date, or at the real time if that is earlier. */
  setClock(dayOffset: number, time: string): void;
}

const SAMPLE_JOIN_CODE = 'CHAMPA27';
const MINISTRY_AGE_DAYS = 200;

export async function seedMinistry(
  context: AppContext,
  clock: SettableClock,
): Promise<SampleMinistry> {
  const now = DateTime.now().setZone(DEFAULT_TIME_ZONE);
  const getDate = (dayOffset: number) => now.plus({ days: dayOffset }).toFormat('yyyy-MM-dd');
  function setClock(dayOffset: number, time: string): void {
    const instant = DateTime.fromISO(`${getDate(dayOffset)}T${time}`, { zone: DEFAULT_TIME_ZONE });
    clock.set(new Date(Math.min(instant.toMillis(), now.toMillis())));
  }

  setClock(-MINISTRY_AGE_DAYS, '07:00');
  const { admin } = samplePeople;
  const { orgId, rootUnitId, adminId } = await createOrganisation(context, {
    name: SAMPLE_ORGANISATION_NAME,
    timeZone: DEFAULT_TIME_ZONE,
    admin: { channel: 'email', address: admin.email },
    adminName: admin.displayName,
  });
  await context.database
    .update(organisations)
    .set({ joinCode: SAMPLE_JOIN_CODE })
    .where(eq(organisations.id, orgId));

  const unitIds = { ministry: rootUnitId } as SampleMinistry['unitIds'];
  for (const [key, { name, parent }] of Object.entries(sampleUnits)) {
    unitIds[key as SampleUnit] = await insertUnit(context, {
      orgId,
      name,
      parentUnitId: unitIds[parent],
    });
  }
  await context.database
    .update(memberships)
    .set({ unitId: unitIds[admin.unit], position: admin.position })
    .where(and(eq(memberships.orgId, orgId), eq(memberships.userId, adminId)));

  const userIds = {} as SampleMinistry['userIds'];
  for (const [key, person] of Object.entries(samplePeople)) {
    const { userId } = await insertMember(context, {
      ...person,
      orgId,
      unitId: unitIds[person.unit],
    });
    userIds[key as SamplePerson] = userId;
  }

  setClock(-1, '14:20');
  for (const applicant of sampleApplicants) {
    await requestToJoin({ ...context, userId: await insertUser(context, applicant) }, { orgId });
    clock.advance(40 * 60_000);
  }

  function getContext(person: SamplePerson): MemberContext {
    const { role, unit } = samplePeople[person];
    return createMemberContext(context, {
      orgId,
      role,
      userId: userIds[person],
      unitId: unitIds[unit],
      timeZone: DEFAULT_TIME_ZONE,
    });
  }
  return { orgId, unitIds, userIds, clock, getContext, getDate, setClock };
}
