import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentPrompt, ConfirmPrompt } from '../../../components/Prompts';
import { QueryView } from '../../../components/QueryView';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useApprovalChain } from '../../../hooks/useApprovals';
import { useDocumentCommand, useDocumentCommentCommand } from '../../../hooks/useDocuments';
import type { Schema } from '../../../types/api';
import { ApprovalSteps } from '../../approvals/ApprovalSteps';
import { DecisionPrompt } from '../../approvals/DecisionPrompt';
import { ForwardPrompt } from '../../forwarding/ForwardPrompt';
import { findHeldForward, HandleForwardPrompt } from '../../forwarding/HandleForwardPrompt';
import { DeclinePrompt } from '../../signing/DeclinePrompt';
import { actionAppearances, type ActionName } from './documentActions';

const confirmedCommands = {
  register: 'register',
  send_to_secretariat: 'send-to-secretariat',
  revise: 'revise',
  mark_sent: 'mark-sent',
  withdraw: 'withdraw',
  archive: 'archive',
  discard: 'discard',
  remind_signers: 'remind-signers',
  cancel_signing: 'cancel-signing',
} as const;

const commentCommands = {
  comment: 'comments',
  return_to_owner: 'return-to-owner',
  submit: 'submit',
} as const;

export type PromptedAction = Exclude<ActionName, 'edit' | 'sign' | 'request_signatures'>;

interface PromptProps<Name> {
  name: Name;
  /** The document as the user saw it when they chose the action. */
  document: Schema<'DocumentDetail'>;
  onDone(): void;
}

function ConfirmedCommand({ name, document, onDone }: PromptProps<keyof typeof confirmedCommands>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const command = useDocumentCommand(document.id, confirmedCommands[name]);
  const { icon, variant } = actionAppearances[name];

  async function runCommand(): Promise<void> {
    const { refNo } = await command.mutateAsync();
    showToast(t(`documents.done.${name}`, { refNo }));
  }

  function finishCommand(): void {
    onDone();
    if (name === 'discard') navigation.goBack();
    if (name === 'revise') navigation.navigate('EditDocument', { documentId: document.id });
  }

  return (
    <ConfirmPrompt
      text={t(`documents.confirm.${name}`)}
      button={{ icon, variant, label: t(`documents.actions.${name}`) }}
      onConfirm={runCommand}
      onDone={finishCommand}
    />
  );
}

function CommentCommand({
  name,
  document,
  onDone,
  children,
}: PromptProps<keyof typeof commentCommands> & { children?: ReactNode }) {
  const { t } = useTranslation();
  const command = useDocumentCommentCommand(document.id, commentCommands[name]);
  const labels = {
    comment: t('common.comment'),
    return_to_owner: t('forwarding.returnReason'),
    submit: t('common.optionalComment'),
  };
  return (
    <CommentPrompt
      draftName={`${name}:${document.id}`}
      label={labels[name]}
      isRequired={name !== 'submit'}
      button={{ icon: 'send', label: t('common.send') }}
      doneText={t(`documents.done.${name}`)}
      onConfirm={command.mutateAsync}
      onDone={onDone}
    >
      {children}
    </CommentPrompt>
  );
}

function SubmitCommand(props: PromptProps<'submit'>) {
  const { t } = useTranslation();
  const query = useApprovalChain();
  return (
    <QueryView query={query} skeletonCardCount={2}>
      {steps => (
        <CommentCommand {...props}>
          <Text variant="label">{t('approvals.chainIntro')}</Text>
          <ApprovalSteps steps={steps} />
        </CommentCommand>
      )}
    </QueryView>
  );
}

/** The content of the sheet that confirms an action on a document. */
export function ActionPrompt({ name, ...props }: PromptProps<PromptedAction>) {
  switch (name) {
    case 'approve':
    case 'reject': {
      const approvalId = props.document.approvalSteps.find(
        step => step.decision === 'pending',
      )?.approvalId;
      return approvalId && <DecisionPrompt decision={name} approvalId={approvalId} {...props} />;
    }
    case 'decline_signature':
      return <DeclinePrompt {...props} />;
    case 'submit':
      return <SubmitCommand name={name} {...props} />;
    case 'comment':
    case 'return_to_owner':
      return <CommentCommand name={name} {...props} />;
    case 'forward':
      return <ForwardPrompt documentId={props.document.id} onDone={props.onDone} />;
    case 'pass_on':
    case 'mark_done':
    case 'return_forward': {
      const forward = findHeldForward(props.document.forwards, name);
      return forward && <HandleForwardPrompt command={name} forward={forward} {...props} />;
    }
    default:
      return <ConfirmedCommand name={name} {...props} />;
  }
}
