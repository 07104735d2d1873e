import type { AppContext, MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import type { ActionRule } from '../documents/actions.ts';
import type { DocumentRow } from '../documents/tables.ts';
import type { Signer } from './schemas.ts';
import { findOpenSignRequest, listSigners, listSignRequests } from './signRequestQueries.ts';

const REMINDER_INTERVAL_MS = 60 * 60 * 1000;

function isOwner({ userId }: MemberContext, document: DocumentRow): boolean {
  return document.ownerId === userId;
}

async function listPendingSigners(context: AppContext, document: DocumentRow): Promise<Signer[]> {
  const request = await findOpenSignRequest(context, document.id);
  const signers = request ? await listSigners(context, request.id) : [];
  return signers.filter(signer => signer.status === 'pending');
}

export async function isFullySigned(context: AppContext, document: DocumentRow): Promise<boolean> {
  const [request] = await listSignRequests(context, document.id);
  return request?.status === 'completed';
}

const signerRule: ActionRule = {
  statuses: ['signing'],
  isPermitted: async (context, document) =>
    (await listPendingSigners(context, document)).some(signer => signer.id === context.userId),
  async findBlocker(context, document) {
    const dueSigners = (await listPendingSigners(context, document)).filter(signer => signer.isDue);
    if (dueSigners.some(signer => signer.id === context.userId)) return null;
    return new AppError('SIGNER_NOT_DUE', { name: dueSigners[0]?.displayName ?? '' });
  },
};

export const signingActionRules = {
  request_signatures: { statuses: ['registered', 'approved'], isPermitted: isOwner },
  sign: signerRule,
  decline_signature: signerRule,
  remind_signers: {
    statuses: ['signing'],
    isPermitted: async (context, document) =>
      isOwner(context, document) &&
      (await listPendingSigners(context, document)).some(
        signer => signer.isDue && signer.id !== context.userId,
      ),
    async findBlocker(context, document) {
      const remindedAt = (await findOpenSignRequest(context, document.id))?.remindedAt;
      const isRecent =
        remindedAt && context.clock.now().getTime() - remindedAt.getTime() < REMINDER_INTERVAL_MS;
      return isRecent ? new AppError('SIGNERS_ALREADY_REMINDED') : null;
    },
  },
  cancel_signing: { statuses: ['signing'], isPermitted: isOwner },
} satisfies Record<string, ActionRule>;
