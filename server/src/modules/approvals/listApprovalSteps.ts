import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context.ts';
import { users } from '../accounts/tables.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { units } from '../organisations/tables.ts';
import { buildRemainingChain, buildSubmissionChain, type ChainStep } from './buildApprovalChain.ts';
import type { ApprovalStep } from './stepSchema.ts';
import { approvals } from './tables.ts';

const principals = alias(users, 'principals');

function convertToUpcomingStep({ unitName, head }: ChainStep): ApprovalStep {
  return {
    approvalId: null,
    unitName,
    approver: head,
    actingFor: null,
    decision: 'upcoming',
    decidedAt: null,
  };
}

export async function previewApprovalSteps(context: MemberContext): Promise<ApprovalStep[]> {
  return (await buildSubmissionChain(context)).map(convertToUpcomingStep);
}

/** Returns the steps of the latest round, followed by those still to come. */
export async function listApprovalSteps(
  context: MemberContext,
  document: DocumentRow,
): Promise<ApprovalStep[]> {
  const rows = await context.database
    .select({
      approval: approvals,
      unitName: units.name,
      approver: { id: users.id, displayName: users.displayName },
      actingFor: { id: principals.id, displayName: principals.displayName },
    })
    .from(approvals)
    .innerJoin(units, eq(units.id, approvals.unitId))
    .leftJoin(users, eq(users.id, approvals.approverId))
    .leftJoin(principals, eq(principals.id, approvals.actingForId))
    .where(and(eq(approvals.documentId, document.id), eq(approvals.round, document.approvalRound)))
    .orderBy(approvals.stepIndex);

  const pendingApproval = rows.find(row => row.approval.decision === 'pending')?.approval;
  const [pendingStep, ...upcomingSteps] = pendingApproval
    ? await buildRemainingChain(context, pendingApproval)
    : [];
  const steps = rows.map(({ approval, unitName, ...step }) => ({
    ...step,
    // A pending step that has passed upward shows the unit of the head who holds it.
    unitName: approval === pendingApproval && pendingStep ? pendingStep.unitName : unitName,
    approvalId: approval.id,
    decision: approval.decision,
    decidedAt: approval.decidedAt,
  }));
  return [...steps, ...upcomingSteps.map(convertToUpcomingStep)];
}
