import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../config/limits';
import { useAccountServices } from '../hooks/useServices';
import { colors } from '../theme';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './Notice';
import { OnlineButton } from './OnlineButton';
import { SheetFooter } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { showToast } from './Toast';

interface PromptProps<Variables> {
  button: Pick<ButtonProps, 'label' | 'icon' | 'variant'>;
  /** Performs the action. A rejection is shown in the prompt, which stays open. */
  onConfirm(variables: Variables): Promise<unknown>;
  onDone(): void;
  /** The toast after success. */
  doneText?: string;
  /** The action is queued or local, so it stays enabled without a connection. */
  worksOffline?: boolean;
}

function ConfirmButton({
  button,
  onConfirm,
  onDone,
  doneText,
  worksOffline,
  validate,
}: PromptProps<void> & { validate?(): boolean }) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const ActionButton = worksOffline ? Button : OnlineButton;

  async function confirm(): Promise<void> {
    if (validate && !validate()) return;
    setIsPending(true);
    setError(null);
    try {
      await onConfirm();
      onDone();
      if (doneText) showToast(doneText);
    } catch (cause) {
      setError(cause);
    }
    setIsPending(false);
  }

  return (
    <SheetFooter>
      <ErrorNotice error={error} />
      <ActionButton {...button} isLoading={isPending} onPress={confirm} />
    </SheetFooter>
  );
}

/** The content of a sheet that asks before it acts. */
export function ConfirmPrompt({
  text,
  ...props
}: PromptProps<void> & { text?: string; validate?(): boolean }) {
  return (
    <>
      {text ? <Text color={colors.textSecondary}>{text}</Text> : null}
      <ConfirmButton {...props} />
    </>
  );
}

interface CommentPromptProps extends PromptProps<string> {
  /** Identifies the typed text, which is kept if the sheet closes before it is sent. */
  draftName: string;
  label: string;
  isRequired?: boolean;
  children?: ReactNode;
}

/** The content of a sheet that takes a comment and then acts. */
export function CommentPrompt({
  draftName,
  label,
  isRequired,
  children,
  onConfirm,
  ...props
}: CommentPromptProps) {
  const { t } = useTranslation();
  const { formDrafts } = useAccountServices();
  const [comment, setComment] = useState(() => formDrafts.get<string>(draftName) ?? '');
  const [error, setError] = useState<string>();

  function changeComment(text: string): void {
    setComment(text);
    setError(undefined);
    formDrafts.set(draftName, text || undefined);
  }

  function validate(): boolean {
    const isMissing = isRequired && comment.trim() === '';
    const isTooLong = comment.length > limits.messageLength;
    if (isMissing) setError(t('errors.FIELD_REQUIRED'));
    if (isTooLong) setError(t('errors.TEXT_TOO_LONG', { maximum: limits.messageLength }));
    return !isMissing && !isTooLong;
  }

  async function sendComment(): Promise<void> {
    await onConfirm(comment.trim());
    formDrafts.set(draftName, undefined);
  }

  return (
    <>
      {children}
      <TextField
        label={label}
        value={comment}
        onChangeText={changeComment}
        error={error}
        multiline
        autoFocus={isRequired}
      />
      <ConfirmButton {...props} validate={validate} onConfirm={sendComment} />
    </>
  );
}
