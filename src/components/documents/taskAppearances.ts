import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import type { IconName } from '../Icon';

export const taskAppearances: Record<Schema<'DocumentTaskKind'>, { icon: IconName; tone: Tone }> = {
  sign: { icon: 'draw-pen', tone: 'violet' },
  approve: { icon: 'check-decagram-outline', tone: 'warning' },
  register: { icon: 'book-edit-outline', tone: 'info' },
  revise: { icon: 'file-undo-outline', tone: 'danger' },
  draft: { icon: 'file-edit-outline', tone: 'neutral' },
  route: { icon: 'routes', tone: 'info' },
  act: { icon: 'clipboard-check-outline', tone: 'primary' },
  assign_approver: { icon: 'account-alert-outline', tone: 'danger' },
};
