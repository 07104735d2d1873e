import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.ts';
import { getMonthRange } from '../attendance/workCalendar.ts';
import type { Unit } from '../organisations/schemas.ts';
import { listTotals, type Totals, type TotalsRow } from './aggregates.ts';
import type { Kpis, Report } from './schemas.ts';
import { listSubtrees, type ReportScope } from './scope.ts';

const TREND_MONTH_COUNT = 6;

function subtractMonths(month: string, monthCount: number): string {
  return DateTime.fromISO(month, { zone: 'utc' }).minus({ months: monthCount }).toFormat('yyyy-MM');
}

function computeKpis(rows: TotalsRow[]): Kpis {
  const sumTotal = (name: keyof Totals) => rows.reduce((sum, row) => sum + (row[name] ?? 0), 0);
  const divideTotals = (numerator: keyof Totals, denominator: keyof Totals) =>
    sumTotal(denominator) === 0 ? null : sumTotal(numerator) / sumTotal(denominator);
  return {
    documentsProcessed: sumTotal('processedCount'),
    averageApprovalDays: divideTotals('approvalDays', 'decisionCount'),
    onTimeRate: divideTotals('onTimeCount', 'withDueDateCount'),
    attendanceRate: divideTotals('attendedDayCount', 'expectedDayCount'),
  };
}

/** Splits several subtrees at their roots, and a single one into its root and its children's subtrees. */
function computeUnitKpis(units: Unit[], rows: TotalsRow[]): Report['units'] {
  function buildRow(unit: Unit, includesSubunits: boolean): Report['units'][number] {
    const includedUnits = includesSubunits ? listSubtrees(units, [unit]) : [unit];
    const unitIds = new Set<string | null>(includedUnits.map(({ id }) => id));
    return {
      id: unit.id,
      name: unit.name,
      includesSubunits,
      kpis: computeKpis(rows.filter(row => unitIds.has(row.unitId))),
    };
  }

  const roots = units.filter(unit => unit.parentUnitId === null);
  if (roots.length > 1) return roots.map(root => buildRow(root, true));
  return roots.flatMap(root => [
    ...units.filter(unit => unit.parentUnitId === root.id).map(child => buildRow(child, true)),
    buildRow(root, false),
  ]);
}

export async function getReport(
  context: MemberContext,
  scope: ReportScope,
  month: string,
): Promise<Report> {
  const rows = await listTotals(context, scope, {
    startDate: getMonthRange(subtractMonths(month, TREND_MONTH_COUNT - 1)).startDate,
    endDate: getMonthRange(month).endDate,
  });
  const getMonthRows = (rowMonth: string) => rows.filter(row => row.month === rowMonth);
  const trendMonths = Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    subtractMonths(month, index),
  ).reverse();
  return {
    kpis: computeKpis(getMonthRows(month)),
    trend: trendMonths.map(trendMonth => ({
      month: trendMonth,
      kpis: computeKpis(getMonthRows(trendMonth)),
    })),
    units: computeUnitKpis(scope.units, getMonthRows(month)),
  };
}
