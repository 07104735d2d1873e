import { and, eq, sql } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { limits } from '../../limits.ts';
import type { Person } from '../../schemas.ts';
import { approvals, type ApprovalRow } from './tables.ts';

export interface ChainStep {
  unitId: string;
  unitName: string;
  head: Person;
}

type AncestorUnit = Omit<ChainStep, 'head'> & { head: Person | null };

/** Returns `unitId` and its ancestors, lowest first. */
async function listAncestorUnits(
  { database }: AppContext,
  unitId: string,
): Promise<AncestorUnit[]> {
  const { rows } = await database.execute<AncestorUnit>(sql`
    with recursive ancestors as (
      select units.*, 1 as depth from units where id = ${unitId}
      union all
      select units.*, depth + 1 from units join ancestors on units.id = ancestors.parent_unit_id
      where depth < ${limits.unitTreeDepth}
    )
    select
      ancestors.id as "unitId",
      ancestors.name as "unitName",
      (select json_build_object('id', id, 'displayName', display_name) from users where id = head_user_id) as head
    from ancestors
    order by depth
  `);
  return rows;
}

/** Drops headless units, repeated heads and the heads in `excludedUserIds`. */
export function selectChainSteps(
  ancestors: AncestorUnit[],
  excludedUserIds: string[],
): ChainStep[] {
  const skippedUserIds = new Set(excludedUserIds);
  const steps: ChainStep[] = [];
  for (const { head, ...unit } of ancestors) {
    if (!head || skippedUserIds.has(head.id)) continue;
    skippedUserIds.add(head.id);
    steps.push({ ...unit, head });
  }
  return steps;
}

/** The chain that a submission by the caller would follow. */
export async function buildSubmissionChain(context: MemberContext): Promise<ChainStep[]> {
  return selectChainSteps(await listAncestorUnits(context, context.unitId), [context.userId]);
}

/** The heads from the unit of `approval` upward who have not yet approved in its round. */
export async function buildRemainingChain(
  context: AppContext,
  approval: ApprovalRow,
): Promise<ChainStep[]> {
  const approvedSteps = await context.database
    .select({ headId: sql<string>`coalesce(${approvals.actingForId}, ${approvals.approverId})` })
    .from(approvals)
    .where(
      and(
        eq(approvals.documentId, approval.documentId),
        eq(approvals.round, approval.round),
        eq(approvals.decision, 'approved'),
      ),
    );
  const ancestors = await listAncestorUnits(context, approval.unitId);
  return selectChainSteps(ancestors, [
    approval.submitterId,
    ...approvedSteps.map(step => step.headId),
  ]);
}
