import type { ButtonVariant } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import type { ErrorDetail } from '../../../errors';
import type { Schema } from '../../../types/api';

/** The server's `decide` action has two buttons, and `edit_text` has its own card. */
export type ActionName =
  Exclude<Schema<'DocumentActionType'>, 'decide' | 'edit_text'> | 'approve' | 'reject';

export interface OfferedAction {
  name: ActionName;
  blockedBy: ErrorDetail | null;
}

interface ActionAppearance {
  icon: IconName;
  /** The variant of the button that confirms the action. */
  variant: ButtonVariant;
  /** The action is rare, so it never takes a place in the footer. */
  isMenuOnly?: boolean;
  /** The action that the footer offers beside this one. */
  alternative?: ActionName;
  /** The action is queued or can be prepared without a connection. */
  worksOffline?: boolean;
}

/** In order of prominence: the first action on offer becomes the footer's primary button. */
export const actionAppearances: Record<ActionName, ActionAppearance> = {
  sign: {
    icon: 'draw-pen',
    variant: 'primary',
    alternative: 'decline_signature',
    worksOffline: true,
  },
  decline_signature: { icon: 'close', variant: 'danger', worksOffline: true },
  approve: { icon: 'check', variant: 'success', alternative: 'reject', worksOffline: true },
  reject: { icon: 'close', variant: 'danger', worksOffline: true },
  pass_on: { icon: 'arrow-right', variant: 'primary', alternative: 'return_forward' },
  mark_done: { icon: 'check', variant: 'success', alternative: 'return_forward' },
  return_forward: { icon: 'undo-variant', variant: 'danger' },
  register: { icon: 'book-edit-outline', variant: 'primary', alternative: 'return_to_owner' },
  return_to_owner: { icon: 'undo-variant', variant: 'primary' },
  send_to_secretariat: { icon: 'tray-arrow-up', variant: 'primary' },
  revise: { icon: 'file-undo-outline', variant: 'primary' },
  mark_sent: { icon: 'send-check-outline', variant: 'primary', alternative: 'request_signatures' },
  submit: { icon: 'arrow-up-bold-outline', variant: 'primary' },
  request_signatures: { icon: 'file-sign', variant: 'primary', worksOffline: true },
  remind_signers: { icon: 'bell-ring-outline', variant: 'primary' },
  cancel_signing: { icon: 'undo-variant', variant: 'danger', isMenuOnly: true },
  withdraw: { icon: 'undo-variant', variant: 'danger' },
  forward: { icon: 'share-outline', variant: 'primary' },
  edit: { icon: 'pencil-outline', variant: 'primary', worksOffline: true },
  comment: { icon: 'comment-outline', variant: 'primary', isMenuOnly: true },
  archive: { icon: 'archive-outline', variant: 'danger', isMenuOnly: true },
  discard: { icon: 'delete-outline', variant: 'danger', isMenuOnly: true },
};

export function listOfferedActions({ actions }: Schema<'DocumentDetail'>): OfferedAction[] {
  return (Object.keys(actionAppearances) as ActionName[]).flatMap(name => {
    const type = name === 'approve' || name === 'reject' ? 'decide' : name;
    const action = actions.find(candidate => candidate.type === type);
    return action ? [{ name, blockedBy: action.blockedBy }] : [];
  });
}

/** `secondary` is the alternative to `primary` or else Forward or Edit, and is never blocked. */
export function selectFooterActions(actions: OfferedAction[]): {
  primary?: OfferedAction;
  secondary?: OfferedAction;
} {
  const primary = actions.find(({ name }) => !actionAppearances[name].isMenuOnly);
  if (!primary) return {};
  const secondaryNames = [actionAppearances[primary.name].alternative, 'forward', 'edit'];
  const secondary = actions.find(
    action => action !== primary && !action.blockedBy && secondaryNames.includes(action.name),
  );
  return { primary, secondary };
}
