import type { MemberContext } from '../../context.ts';
import type { Worksheet } from '../../spreadsheet.ts';
import { formatRateCell, getExportLabels, type ExportLabels } from './exportLabels.ts';
import { getReport } from './getReport.ts';
import { listOverdueDocuments } from './getStuckWork.ts';
import type { ExportQuery, Kpis } from './schemas.ts';
import { getReportScope } from './scope.ts';

const MAXIMUM_OVERDUE_ROW_COUNT = 10_000;

function buildKpiSheet(name: string, rows: [string, Kpis][], labels: ExportLabels): Worksheet {
  const headings = [
    name,
    labels.documentsProcessed,
    labels.averageApprovalDays,
    labels.onTimeRate,
    labels.attendanceRate,
  ];
  return {
    name,
    columns: headings.map(heading => ({ heading, width: 28 })),
    rows: rows.map(([rowName, kpis]) => [
      rowName,
      kpis.documentsProcessed,
      kpis.averageApprovalDays === null
        ? labels.noData
        : Number(kpis.averageApprovalDays.toFixed(1)),
      formatRateCell(kpis.onTimeRate, labels),
      formatRateCell(kpis.attendanceRate, labels),
    ]),
  };
}

/** A workbook with the trend, the month's figures by unit, and the documents that are overdue now. */
export async function exportKpis(
  context: MemberContext,
  { month, unitId, language }: ExportQuery,
): Promise<Uint8Array> {
  const scope = await getReportScope(context, unitId);
  const { trend, units } = await getReport(context, scope, month);
  const overdue = await listOverdueDocuments(context, scope, MAXIMUM_OVERDUE_ROW_COUNT);
  const labels = getExportLabels(language);

  return context.workerPool.run('writeWorkbook', [
    buildKpiSheet(
      labels.month,
      trend.map(row => [row.month, row.kpis]),
      labels,
    ),
    buildKpiSheet(
      labels.unit,
      units.map(row => [row.name, row.kpis]),
      labels,
    ),
    {
      name: labels.overdue,
      columns: [
        { heading: labels.refNo, width: 16 },
        { heading: labels.title, width: 60 },
        { heading: labels.unit, width: 32 },
        { heading: labels.overdueDays, width: 16 },
      ],
      rows: overdue.items.map(({ document, unitName, dayCount }) => [
        document?.refNo ?? null,
        document?.title ?? labels.restricted,
        unitName,
        dayCount,
      ]),
    },
  ]);
}
