import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { Chip } from '../Chip';

/** Renders nothing unless every signer has signed and the document has not been rejected since. */
export function SignedChip({ document }: { document: Schema<'DocumentSummary'> }) {
  const { t } = useTranslation();
  if (document.signing?.status !== 'completed' || document.status === 'rejected') return null;
  return <Chip tone="success" icon="draw-pen" label={t('signing.signed')} />;
}
