import { eq } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../src/context.ts';
import { getOnlyRow } from '../src/database/queries.ts';
import { findOrCreateUser } from '../src/modules/accounts/findOrCreateUser.ts';
import { updateProfile } from '../src/modules/accounts/profile.ts';
import { loadMemberContext } from '../src/modules/organisations/memberContext.ts';
import { memberships, units, type Role } from '../src/modules/organisations/tables.ts';
import type { Language } from '../src/schemas.ts';

export interface NewUser {
  email: string;
  displayName: string;
  language?: Language;
}

export interface NewMember extends NewUser {
  orgId: string;
  unitId: string;
  role: Role;
  position?: string;
  isHead?: boolean;
}

export async function insertUser(
  context: AppContext,
  { email, displayName, language = 'en' }: NewUser,
): Promise<string> {
  const { id: userId } = await findOrCreateUser(context, { channel: 'email', address: email });
  await updateProfile({ ...context, userId }, { displayName, language });
  return userId;
}

export async function insertUnit(
  { database }: AppContext,
  unit: { orgId: string; name: string; parentUnitId: string },
): Promise<string> {
  return getOnlyRow(await database.insert(units).values(unit).returning()).id;
}

/** Creates an active member without a join request. An existing membership is left unchanged. */
export async function insertMember(context: AppContext, member: NewMember): Promise<MemberContext> {
  const { database, clock } = context;
  const { orgId, unitId, role, position } = member;
  const userId = await insertUser(context, member);
  await database
    .insert(memberships)
    .values({
      userId,
      orgId,
      unitId,
      role,
      position,
      status: 'active',
      requestedAt: clock.now(),
      activatedAt: clock.now(),
    })
    .onConflictDoNothing();
  if (member.isHead)
    await database.update(units).set({ headUserId: userId }).where(eq(units.id, unitId));
  return loadMemberContext(context, orgId, userId);
}
