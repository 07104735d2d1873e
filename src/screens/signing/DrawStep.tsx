import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { Hint } from '../../components/Notice';
import { ScrollBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { isLargeEnough, type Strokes } from '../../services/signing/strokes';
import { SignaturePad } from './SignaturePad';

export interface Drawing {
  strokes: Strokes;
  savesDrawing: boolean;
}

interface DrawStepProps {
  documentTitle: string;
  hasSavedSignature: boolean;
  onDone(drawing: Drawing): void;
}

export function DrawStep({ documentTitle, hasSavedSignature, onDone }: DrawStepProps) {
  const { t } = useTranslation();
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [savesDrawing, setSavesDrawing] = useState(!hasSavedSignature);
  const canContinue = isLargeEnough(strokes);
  return (
    <Screen
      title={t('signing.drawTitle')}
      subtitle={documentTitle}
      footer={
        <>
          {!canContinue && <Hint text={t('signing.drawFirst')} />}
          <Button
            label={t('common.continue')}
            disabled={!canContinue}
            onPress={() => onDone({ strokes, savesDrawing })}
          />
        </>
      }
    >
      <ScrollBody>
        <SignaturePad strokes={strokes} onChange={setStrokes} />
        <ListCard>
          <SwitchRow
            icon="content-save-outline"
            title={hasSavedSignature ? t('signing.replaceSaved') : t('signing.saveForLater')}
            caption={t('signing.savedIsPrivate')}
            value={savesDrawing}
            onChange={setSavesDrawing}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
