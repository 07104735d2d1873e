import { useTranslation } from 'react-i18next';
import { CommentPrompt } from '../../components/Prompts';
import { useForwardCommand, type ForwardCommand } from '../../hooks/useForwards';
import type { Schema } from '../../types/api';
import { actionAppearances } from '../documents/detail/documentActions';
import { InstructionNotice } from './ForwardCards';
import { ForwardSteps } from './ForwardSteps';

export interface ForwardAction {
  command: ForwardCommand;
  forward: Schema<'Forward'>;
}

/** The command that moves `forward` onward, as opposed to returning it. */
export function getOnwardCommand(forward: Schema<'Forward'>): ForwardCommand {
  return forward.status === 'routing' ? 'pass_on' : 'mark_done';
}

/** Returns the first of the user's forwards that `command` applies to. */
export function findHeldForward(
  forwards: Schema<'Forward'>[],
  command: ForwardCommand,
): Schema<'Forward'> | undefined {
  return forwards.find(
    forward =>
      forward.canHandle && (command === 'return_forward' || command === getOnwardCommand(forward)),
  );
}

export function HandleForwardPrompt({
  command,
  forward,
  onDone,
}: ForwardAction & { onDone(): void }) {
  const { t } = useTranslation();
  const mutation = useForwardCommand(forward, command);
  const { icon, variant } = actionAppearances[command];
  const isReturn = command === 'return_forward';
  return (
    <CommentPrompt
      draftName={`${command}:${forward.id}`}
      label={isReturn ? t('forwarding.returnReason') : t('common.optionalComment')}
      isRequired={isReturn}
      button={{ icon, variant, label: t(`documents.actions.${command}`) }}
      doneText={t(`documents.done.${command}`)}
      onConfirm={mutation.mutateAsync}
      onDone={onDone}
    >
      <InstructionNotice forward={forward} />
      <ForwardSteps forward={forward} />
    </CommentPrompt>
  );
}
