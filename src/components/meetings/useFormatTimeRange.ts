import { useFormats } from '../../hooks/useFormats';

/** Returns a function that writes an interval as "10:00–11:00" in the organisation's time zone. */
export function useFormatTimeRange(): (interval: { start: string; end: string }) => string {
  const { formatTime } = useFormats();
  return ({ start, end }) => `${formatTime(start)}–${formatTime(end)}`;
}
