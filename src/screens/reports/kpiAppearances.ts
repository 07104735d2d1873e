import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';

export type KpiName = keyof Schema<'Kpis'>;

interface KpiAppearance {
  icon: IconName;
  tone: Tone;
  /** A rate is drawn against 100%, and any other figure against the largest value shown. */
  isRate: boolean;
  format(value: number): string;
}

const formatRate = (rate: number): string => `${Math.round(rate * 100)}%`;

export const kpiAppearances: Record<KpiName, KpiAppearance> = {
  documentsProcessed: {
    icon: 'file-check-outline',
    tone: 'primary',
    isRate: false,
    format: String,
  },
  averageApprovalDays: {
    icon: 'timer-sand',
    tone: 'warning',
    isRate: false,
    format: days => days.toFixed(1),
  },
  onTimeRate: { icon: 'calendar-check-outline', tone: 'success', isRate: true, format: formatRate },
  attendanceRate: {
    icon: 'account-clock-outline',
    tone: 'violet',
    isRate: true,
    format: formatRate,
  },
};
export const kpiNames = Object.keys(kpiAppearances) as KpiName[];

/** Returns null for a KPI whose denominator is 0. */
export function formatKpi(name: KpiName, kpis: Schema<'Kpis'>): string | null {
  const value = kpis[name];
  return value === null ? null : kpiAppearances[name].format(value);
}

/** Returns the value of a full-length bar among `rows`, which is never 0. */
export function getScaleMaximum(name: KpiName, rows: { kpis: Schema<'Kpis'> }[]): number {
  return kpiAppearances[name].isRate
    ? 1
    : Math.max(0, ...rows.map(row => row.kpis[name] ?? 0)) || 1;
}
