import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useFormats } from '../../hooks/useFormats';
import type { Schema } from '../../types/api';

interface ActingForChipProps {
  principal: Schema<'Person'>;
  endDate?: string | null;
}

/** Marks an item that reached the user as the deputy of `principal`. */
export function ActingForChip({ principal: { displayName: name }, endDate }: ActingForChipProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const label = endDate
    ? t('approvals.actingForUntil', { name, date: formatDate(endDate) })
    : t('approvals.actingFor', { name });
  return <Chip tone="violet" icon="account-switch-outline" label={label} />;
}
