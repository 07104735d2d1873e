import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityCheck } from '../../components/IdentityCheck';
import { useFormats } from '../../hooks/useFormats';
import { useEnqueueAction } from '../../hooks/useQueue';
import type { Strokes } from '../../services/signing/strokes';
import type { Schema } from '../../types/api';
import { DrawStep, type Drawing } from './DrawStep';
import { PlaceStep } from './PlaceStep';
import { useMarkPlacement } from './useMarkPlacement';

type Step =
  { name: 'place' } | { name: 'draw' } | { name: 'confirm'; placement: Schema<'Placement'> };

interface SignFlowProps {
  document: Schema<'DocumentDetail'>;
  signRequest: Schema<'SignRequest'>;
  signer: Schema<'Signer'>;
  file: Schema<'Attachment'>;
  savedStrokes: Strokes | null;
  dataUpdatedAt: number;
}

/** Draw (unless a signature is saved), place, then confirm. The signature goes into the queue. */
export function SignFlow({
  document,
  signRequest,
  signer,
  file,
  savedStrokes,
  dataUpdatedAt,
}: SignFlowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDate } = useFormats();
  const enqueueAction = useEnqueueAction<'sign'>();
  const [step, setStep] = useState<Step>(savedStrokes ? { name: 'place' } : { name: 'draw' });
  const [newDrawing, setNewDrawing] = useState<Drawing | null>(null);
  const markPlacement = useMarkPlacement(
    file.pageCount,
    signRequest.signers.indexOf(signer),
    signRequest.occupiedPlacements,
  );
  const drawing = newDrawing ?? (savedStrokes && { strokes: savedStrokes, savesDrawing: false });
  const showPlaceStep = (): void => setStep({ name: 'place' });

  // Going back from another step returns to the page instead of leaving the flow.
  usePreventRemove(drawing !== null && step.name !== 'place', showPlaceStep);

  if (!drawing || step.name === 'draw') {
    const acceptDrawing = (acceptedDrawing: Drawing): void => {
      setNewDrawing(acceptedDrawing);
      showPlaceStep();
    };
    return (
      <DrawStep
        documentTitle={document.title}
        hasSavedSignature={savedStrokes !== null}
        onDone={acceptDrawing}
      />
    );
  }

  if (step.name === 'confirm') {
    const enqueueSignature = (): void => {
      showPlaceStep();
      const payload = { ...drawing, signRequestId: signRequest.id, placement: step.placement };
      enqueueAction.mutate(
        { type: 'sign', subjectId: document.id, label: document.title, payload },
        { onSuccess: () => navigation.goBack() },
      );
    };
    return (
      <IdentityCheck
        title={t('signing.confirmTitle')}
        subtitle={document.title}
        link={{ label: t('common.cancel'), onPress: showPlaceStep }}
        onVerified={enqueueSignature}
      />
    );
  }

  const dateText = getDate().split('-').reverse().join('/');
  return (
    <PlaceStep
      file={file}
      mark={{ strokes: drawing.strokes, signerName: signer.displayName, dateText }}
      markPlacement={markPlacement}
      savedStrokes={savedStrokes}
      error={enqueueAction.error}
      dataUpdatedAt={dataUpdatedAt}
      onUseSaved={() => setNewDrawing(null)}
      onDraw={() => setStep({ name: 'draw' })}
      onConfirm={placement => setStep({ name: 'confirm', placement })}
    />
  );
}
