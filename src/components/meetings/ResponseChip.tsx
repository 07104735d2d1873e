import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { Chip } from '../Chip';

export const responseTones: Record<Schema<'MeetingResponse'>, Tone> = {
  accepted: 'success',
  pending: 'warning',
  declined: 'danger',
};

export function ResponseChip({ response }: { response: Schema<'MeetingResponse'> }) {
  const { t } = useTranslation();
  return <Chip label={t(`meetings.responses.${response}`)} tone={responseTones[response]} />;
}
