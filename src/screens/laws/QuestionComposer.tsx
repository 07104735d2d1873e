import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MessageInput } from '../../components/chat/MessageInput';
import { Hint } from '../../components/Notice';
import { limits } from '../../config/limits';
import { useDraftState } from '../../hooks/useDraftState';
import { useIsOnline } from '../../hooks/useServices';

interface QuestionComposerProps {
  isBusy: boolean;
  onAsk(question: string): void;
}

export function QuestionComposer({ isBusy, onAsk }: QuestionComposerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [question, setQuestion] = useDraftState('lawQuestion', '');
  const canAsk = isOnline && !isBusy && question.trim() !== '';

  function submitQuestion(): void {
    if (!canAsk) return;
    // The keyboard would cover most of the answer.
    Keyboard.dismiss();
    onAsk(question.trim());
    setQuestion('');
  }

  return (
    <>
      {!isOnline && <Hint text={t('laws.ask.offline')} />}
      <MessageInput
        placeholder={t('laws.ask.placeholder')}
        value={question}
        onChangeText={setQuestion}
        maxLength={limits.messageLength}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={submitQuestion}
        sendLabel={t('laws.ask.send')}
        canSend={canAsk}
        onSend={submitQuestion}
      />
    </>
  );
}
