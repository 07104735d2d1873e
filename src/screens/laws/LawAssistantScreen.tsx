import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Bubble } from '../../components/chat/Bubble';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Skeleton } from '../../components/States';
import { Text } from '../../components/Text';
import { useLawConversation } from '../../hooks/useLaws';
import { useIsOnline } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../theme';
import { AnswerCard } from './AnswerCard';
import { Introduction } from './Introduction';
import { QuestionComposer } from './QuestionComposer';

function Exchange({ question, children }: { question: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Bubble isOwn>
        <Text selectable color={colors.onPrimary}>
          {question}
        </Text>
      </Bubble>
      <View aria-live="polite">{children}</View>
    </Column>
  );
}

export function LawAssistantScreen({ navigation }: RootScreenProps<'LawAssistant'>) {
  const { t } = useTranslation();
  const { exchanges, ask } = useLawConversation();
  const isOnline = useIsOnline();
  const list = useRef<FlatList>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [latestExchangeHeight, setLatestExchangeHeight] = useState(0);
  const unansweredQuestion = ask.isSuccess ? undefined : ask.variables;

  // Shows the latest answer from its start, since it can be taller than the screen.
  const latestOffset = contentHeight - spacing.xl - (unansweredQuestion ? 0 : latestExchangeHeight);
  const hasExchanges = exchanges.length > 0;
  useEffect(() => {
    if (hasExchanges) list.current?.scrollToOffset({ offset: Math.max(0, latestOffset) });
  }, [hasExchanges, latestOffset]);

  return (
    <Screen
      title={t('laws.ask.title')}
      trailing={
        <IconButton
          icon="bookshelf"
          label={t('laws.library.title')}
          onPress={() => navigation.navigate('LawLibrary')}
        />
      }
      footer={<QuestionComposer isBusy={ask.isPending} onAsk={ask.mutate} />}
    >
      <FlatList
        ref={list}
        data={exchanges}
        renderItem={({ item, index }) => (
          <View
            onLayout={({ nativeEvent: { layout } }) => {
              if (index === exchanges.length - 1) setLatestExchangeHeight(layout.height);
            }}
          >
            <Exchange question={item.question}>
              <AnswerCard answer={item.answer} />
            </Exchange>
          </View>
        )}
        ListEmptyComponent={unansweredQuestion ? null : <Introduction />}
        ListFooterComponent={
          unansweredQuestion ? (
            <Exchange question={unansweredQuestion}>
              {ask.isPending ? (
                <Skeleton cardCount={1} />
              ) : (
                <Card>
                  <ErrorNotice error={ask.error} />
                  <Button
                    disabled={!isOnline}
                    variant="tinted"
                    icon="refresh"
                    label={t('common.tryAgain')}
                    onPress={() => ask.mutate(unansweredQuestion)}
                  />
                </Card>
              )}
            </Exchange>
          ) : null
        }
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
