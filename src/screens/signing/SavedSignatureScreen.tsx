import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice, Hint, Notice } from '../../components/Notice';
import { OnlineButton } from '../../components/OnlineButton';
import { ConfirmPrompt } from '../../components/Prompts';
import { QueryBody, ScrollBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { showToast } from '../../components/Toast';
import { useSavedSignature, useSaveSignature } from '../../hooks/useSignatures';
import { isLargeEnough, type Strokes } from '../../services/signing/strokes';
import { spacing } from '../../theme';
import { SignatureDrawing } from './SignatureDrawing';
import { SignaturePad } from './SignaturePad';

function SignatureEditor({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const saveSignature = useSaveSignature();
  const [strokes, setStrokes] = useState<Strokes>([]);
  const canSave = isLargeEnough(strokes);

  function finishSaving(): void {
    onDone();
    showToast(t('common.saved'));
  }

  return (
    <Screen
      title={t('signing.drawTitle')}
      footer={
        <>
          <ErrorNotice error={saveSignature.error} />
          {!canSave && <Hint text={t('signing.drawFirst')} />}
          <OnlineButton
            label={t('common.save')}
            disabled={!canSave}
            isLoading={saveSignature.isPending}
            onPress={() => saveSignature.mutate(strokes, { onSuccess: finishSaving })}
          />
        </>
      }
    >
      <ScrollBody>
        <SignaturePad strokes={strokes} onChange={setStrokes} />
      </ScrollBody>
    </Screen>
  );
}

function SavedSignature({ strokes }: { strokes: Strokes }) {
  const { t } = useTranslation();
  const saveSignature = useSaveSignature();
  const [isDeleting, setIsDeleting] = useState(false);
  const closeSheet = (): void => setIsDeleting(false);
  const deleteButton = { icon: 'delete-outline', label: t('signing.deleteSaved') } as const;
  return (
    <>
      <Card>
        <View accessible role="img" aria-label={t('signing.savedTitle')} style={styles.preview}>
          <SignatureDrawing strokes={strokes} width={260} height={140} inkWidth={2.5} />
        </View>
      </Card>
      <Notice icon="lock-outline" text={t('signing.savedIsPrivate')} />
      <Button {...deleteButton} variant="dangerOutline" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <Sheet title={deleteButton.label} onClose={closeSheet}>
          <ConfirmPrompt
            text={t('signing.deleteSavedText')}
            button={{ ...deleteButton, variant: 'danger' }}
            doneText={t('signing.savedDeleted')}
            onConfirm={() => saveSignature.mutateAsync(null)}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

export function SavedSignatureScreen() {
  const { t } = useTranslation();
  const query = useSavedSignature();
  const [isDrawing, setIsDrawing] = useState(false);
  const closeEditor = (): void => setIsDrawing(false);
  // Going back from the editor returns to the saved signature instead of leaving the screen.
  usePreventRemove(isDrawing, closeEditor);

  if (isDrawing) return <SignatureEditor onDone={closeEditor} />;
  return (
    <Screen
      title={t('signing.savedTitle')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data && (
          <OnlineButton
            icon="draw"
            label={t('signing.drawNew')}
            onPress={() => setIsDrawing(true)}
          />
        )
      }
    >
      <QueryBody query={query} skeletonCardCount={1}>
        {({ strokes }) =>
          strokes ? (
            <SavedSignature strokes={strokes} />
          ) : (
            <EmptyState
              icon="draw-pen"
              title={t('signing.noSavedTitle')}
              text={t('signing.noSavedText')}
            />
          )
        }
      </QueryBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: spacing.lg },
});
