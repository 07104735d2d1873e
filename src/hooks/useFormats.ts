import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../i18n';
import {
  CLOCK_TIME,
  countDaysBetween,
  formatCalendarDate,
  ISO_DATE,
  toZonedMoment,
  type DateStyle,
} from '../i18n/formats';
import { useOptionalMembership } from './useMembership';

type Instant = string | number | Date;

/** Dates and times in the user's language and the organisation's time zone. */
export interface Formats {
  timeZone: string;
  /** Returns the YYYY-MM-DD date of `instant`, by default of now. */
  getDate(instant?: Instant): string;
  /** By default the year is shown only if it is not the current one. */
  formatDate(date: string, style?: DateStyle): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(instant: Instant): string;
  formatTime(instant: Instant): string;
  formatDateTime(instant: Instant): string;
}

const DEFAULT_TIME_ZONE = 'Asia/Vientiane';

export function useFormats(): Formats {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const timeZone = useOptionalMembership()?.timeZone ?? DEFAULT_TIME_ZONE;

  return useMemo(() => {
    const getDate = (instant: Instant = Date.now()): string =>
      toZonedMoment(instant, timeZone).format(ISO_DATE);
    const formatTime = (instant: Instant): string =>
      toZonedMoment(instant, timeZone).format(CLOCK_TIME);

    function formatDate(date: string, style?: DateStyle): string {
      const isCurrentYear = date.startsWith(getDate().slice(0, 4));
      return formatCalendarDate(date, style ?? (isCurrentYear ? 'day' : 'date'), language);
    }

    function formatDay(instant: Instant): string {
      const ageDays = countDaysBetween(getDate(instant), getDate());
      if (ageDays === 0) return t('common.today');
      return ageDays === 1 ? t('common.yesterday') : formatDate(getDate(instant));
    }

    const formatDateTime = (instant: Instant): string =>
      `${formatDay(instant)}, ${formatTime(instant)}`;
    return { timeZone, getDate, formatDate, formatDay, formatTime, formatDateTime };
  }, [t, language, timeZone]);
}
