import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';

const DIRECTIONS: Schema<'Direction'>[] = ['internal', 'incoming', 'outgoing'];

export function useDirectionOptions(): { value: Schema<'Direction'>; label: string }[] {
  const { t } = useTranslation();
  return DIRECTIONS.map(value => ({ value, label: t(`documents.directions.${value}`) }));
}
