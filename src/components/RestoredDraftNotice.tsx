import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Column, Row } from './Stack';

/** Tells the user that a form opened with their earlier input, and lets them discard it. */
export function RestoredDraftNotice({
  isRestored,
  startOver,
}: {
  isRestored: boolean;
  startOver(): void;
}) {
  const { t } = useTranslation();
  if (!isRestored) return null;
  return (
    <Row>
      <Column fill>
        <Notice icon="history" text={t('common.draftRestored')} />
      </Column>
      <Button label={t('common.startOver')} variant="plain" onPress={startOver} />
    </Row>
  );
}
