import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { ErrorNotice, Hint } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useBiometrics } from '../../hooks/useBiometrics';
import type { Strokes } from '../../services/signing/strokes';
import { colors, radii } from '../../theme';
import type { Schema } from '../../types/api';
import { PageToolbar } from './PageToolbar';
import { PlacementCanvas } from './PlacementCanvas';
import { SignatureDrawing } from './SignatureDrawing';
import type { MarkContent } from './SignatureMark';
import type { MarkPlacement } from './useMarkPlacement';

interface PlaceStepProps {
  file: Schema<'Attachment'>;
  mark: MarkContent;
  markPlacement: MarkPlacement;
  savedStrokes: Strokes | null;
  /** The failure of the last attempt to queue the signature. */
  error: unknown;
  dataUpdatedAt: number;
  onUseSaved(): void;
  onDraw(): void;
  onConfirm(placement: Schema<'Placement'>): void;
}

export function PlaceStep({
  file,
  mark,
  markPlacement,
  savedStrokes,
  error,
  dataUpdatedAt,
  onUseSaved,
  onDraw,
  onConfirm,
}: PlaceStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const biometrics = useBiometrics();
  const { page, placement, isOverlapping } = markPlacement;
  const usesSavedSignature = mark.strokes === savedStrokes;
  const placementHint = isOverlapping ? t('signing.overlapHint') : t('signing.placeHint');

  return (
    <Screen
      title={t('signing.placeTitle')}
      subtitle={file.name}
      leading="close"
      dataUpdatedAt={dataUpdatedAt}
      trailing={
        <IconButton
          icon="file-eye-outline"
          label={t('files.open')}
          onPress={() => navigation.navigate('FileViewer', { file })}
        />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Hint text={placement ? placementHint : t('signing.pageNotLoaded')} />
          <Row align="stretch">
            {savedStrokes && (
              <Touchable
                role="radio"
                aria-checked={usesSavedSignature}
                aria-label={t('signing.useSaved')}
                onPress={onUseSaved}
                style={[styles.savedSignature, usesSavedSignature && styles.selected]}
              >
                <SignatureDrawing strokes={savedStrokes} width={110} height={34} inkWidth={1.5} />
              </Touchable>
            )}
            <Column fill justify="center">
              <Button variant="outline" icon="draw" label={t('signing.drawNew')} onPress={onDraw} />
            </Column>
          </Row>
          <Button
            icon={biometrics.isEnabled ? 'fingerprint' : 'dialpad'}
            label={
              biometrics.isEnabled
                ? t('signing.confirmWithBiometrics')
                : t('signing.confirmWithPin')
            }
            disabled={!placement || isOverlapping}
            onPress={() => placement && onConfirm(placement)}
          />
        </>
      }
    >
      <PlacementCanvas
        fileUrl={file.fileUrl}
        page={page}
        placement={placement}
        mark={mark}
        isInvalid={isOverlapping}
        onPageLoad={markPlacement.recordPageLoad}
        onMove={markPlacement.moveMark}
      />
      <PageToolbar {...markPlacement} pageCount={file.pageCount} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  savedSignature: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: { borderColor: colors.primary },
});
