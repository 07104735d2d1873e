import type { MemberContext } from '../../context.ts';
import { AppError, type ErrorDetail } from '../../errors.ts';
import { buildSubmissionChain } from '../approvals/buildApprovalChain.ts';
import { findDecidableApproval } from '../approvals/conditions.ts';
import { canForwardDocument, isForwardHandler } from '../forwarding/conditions.ts';
import { isFullySigned, signingActionRules } from '../signatures/actionRules.ts';
import { lockReadableDocument } from './access.ts';
import { documentStatusEnum, type DocumentRow, type DocumentStatus } from './tables.ts';

export interface ActionRule {
  /** The statuses in which the action exists. */
  statuses: readonly DocumentStatus[];
  /** Whether the action is this member's to take. Others are not shown it. */
  isPermitted(context: MemberContext, document: DocumentRow): boolean | Promise<boolean>;
  /** The reason that a permitted action cannot be taken now. The app shows it beside the button. */
  findBlocker?(context: MemberContext, document: DocumentRow): Promise<AppError | null>;
}

export function isRegistrar({ role }: MemberContext): boolean {
  return role === 'secretariat' || role === 'admin';
}

function isOwner({ userId }: MemberContext, document: DocumentRow): boolean {
  return document.ownerId === userId;
}

function isOwnerOrRegistrar(context: MemberContext, document: DocumentRow): boolean {
  return isOwner(context, document) || isRegistrar(context);
}

const unarchivedStatuses = documentStatusEnum.enumValues.filter(status => status !== 'archived');
const forwardableStatuses = unarchivedStatuses.filter(status => status !== 'draft');

const actionRules = {
  edit: { statuses: ['draft', 'registered'], isPermitted: isOwnerOrRegistrar },
  discard: { statuses: ['draft'], isPermitted: isOwner },
  send_to_secretariat: {
    statuses: ['draft'],
    isPermitted: (context, document) =>
      isOwner(context, document) && !isRegistrar(context) && !document.sentToSecretariatAt,
  },
  return_to_owner: {
    statuses: ['draft'],
    isPermitted: (context, document) =>
      isRegistrar(context) && document.sentToSecretariatAt !== null,
  },
  register: {
    statuses: ['draft'],
    isPermitted: (context, document) =>
      isRegistrar(context) && (isOwner(context, document) || document.sentToSecretariatAt !== null),
  },
  submit: {
    statuses: ['registered'],
    isPermitted: (context, document) =>
      isOwnerOrRegistrar(context, document) || document.readerIds.includes(context.userId),
    findBlocker: async context =>
      (await buildSubmissionChain(context)).length === 0
        ? new AppError('APPROVAL_CHAIN_EMPTY')
        : null,
  },
  withdraw: {
    statuses: ['in_review'],
    isPermitted: ({ userId }, document) => document.submitterId === userId,
  },
  decide: {
    statuses: ['in_review'],
    isPermitted: async (context, document) =>
      (await findDecidableApproval(context, document.id)) !== undefined,
  },
  revise: { statuses: ['rejected'], isPermitted: isOwner },
  mark_sent: {
    statuses: ['approved', 'registered'],
    isPermitted: async (context, document) =>
      document.direction === 'outgoing' &&
      isOwnerOrRegistrar(context, document) &&
      (document.status === 'approved' || (await isFullySigned(context, document))),
  },
  comment: { statuses: unarchivedStatuses, isPermitted: () => true },
  archive: { statuses: unarchivedStatuses, isPermitted: ({ role }) => role === 'admin' },
  forward: { statuses: forwardableStatuses, isPermitted: canForwardDocument },
  pass_on: {
    statuses: forwardableStatuses,
    isPermitted: (context, document) => isForwardHandler(context, document, 'routing'),
  },
  mark_done: {
    statuses: forwardableStatuses,
    isPermitted: (context, document) => isForwardHandler(context, document, 'delivered'),
  },
  return_forward: { statuses: forwardableStatuses, isPermitted: isForwardHandler },
  ...signingActionRules,
  edit_text: { statuses: unarchivedStatuses, isPermitted: isOwnerOrRegistrar },
} satisfies Record<string, ActionRule>;

export type DocumentActionType = keyof typeof actionRules;
export const documentActionTypes = Object.keys(actionRules) as [DocumentActionType];

export interface DocumentAction {
  type: DocumentActionType;
  blockedBy: ErrorDetail | null;
}

/** The actions that the app offers the caller. `lockDocumentForAction` enforces the same rules. */
export async function listDocumentActions(
  context: MemberContext,
  document: DocumentRow,
): Promise<DocumentAction[]> {
  const actions: DocumentAction[] = [];
  for (const type of documentActionTypes) {
    const rule: ActionRule = actionRules[type];
    if (!rule.statuses.includes(document.status) || !(await rule.isPermitted(context, document)))
      continue;
    const blocker = await rule.findBlocker?.(context, document);
    actions.push({ type, blockedBy: blocker?.toDetail() ?? null });
  }
  return actions;
}

/** Locks the document and returns it, or throws the reason that the caller cannot take the action. */
export async function lockDocumentForAction(
  context: MemberContext,
  documentId: string,
  type: DocumentActionType,
): Promise<DocumentRow> {
  const document = await lockReadableDocument(context, documentId);
  const rule: ActionRule = actionRules[type];
  if (!rule.statuses.includes(document.status))
    throw new AppError('DOCUMENT_STATUS_CONFLICT', { status: document.status });
  if (!(await rule.isPermitted(context, document))) throw new AppError('FORBIDDEN');
  const blocker = await rule.findBlocker?.(context, document);
  if (blocker) throw blocker;
  return document;
}
