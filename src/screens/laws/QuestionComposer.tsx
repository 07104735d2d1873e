import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Hint } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { limits } from '../../config/limits';
import { useIsOnline } from '../../hooks/useServices';
import { colors, radii } from '../../theme';

export function QuestionComposer({
  isBusy,
  onAsk,
}: {
  isBusy: boolean;
  onAsk(question: string): void;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [question, setQuestion] = useState('');
  const canAsk = isOnline && !isBusy && question.trim() !== '';

  function submitQuestion(): void {
    if (!canAsk) return;
    onAsk(question.trim());
    setQuestion('');
  }

  return (
    <>
      {!isOnline && <Hint text={t('laws.ask.offline')} />}
      <Row>
        <Column fill>
          <TextField
            placeholder={t('laws.ask.placeholder')}
            value={question}
            onChangeText={setQuestion}
            maxLength={limits.messageLength}
            returnKeyType="send"
            onSubmitEditing={submitQuestion}
          />
        </Column>
        <Touchable
          aria-label={t('laws.ask.send')}
          disabled={!canAsk}
          onPress={submitQuestion}
          style={[styles.send, !canAsk && styles.disabled]}
        >
          <Icon name="send" color={canAsk ? colors.onPrimary : colors.textSecondary} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  send: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.primary,
  },
  disabled: { backgroundColor: colors.border },
});
