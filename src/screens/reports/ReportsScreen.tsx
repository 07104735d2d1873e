import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { FigureCard } from '../../components/Card';
import { FilterPills } from '../../components/Choices';
import { QueryView, ScrollBody, useRefreshControl } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useFormats } from '../../hooks/useFormats';
import { useReport, useStuckWork } from '../../hooks/useReports';
import { getMonth } from '../../i18n/months';
import { ExportSheet } from './ExportSheet';
import { FilterButton } from './FilterButton';
import { formatKpi, kpiAppearances, kpiNames, type KpiName } from './kpiAppearances';
import { MonthSheet } from './MonthSheet';
import type { ReportFilter } from './reportFilter';
import { StuckWork } from './StuckWork';
import { TrendChart } from './TrendChart';
import { UnitChart } from './UnitChart';
import { UnitSheet } from './UnitSheet';

const sheets = { month: MonthSheet, unit: UnitSheet, export: ExportSheet };

export function ReportsScreen() {
  const { t } = useTranslation();
  const { getDate, formatDate } = useFormats();
  const [filter, setFilter] = useState<ReportFilter>({ month: getMonth(getDate()), unit: null });
  const [chartedKpi, setChartedKpi] = useState<KpiName>('documentsProcessed');
  const [sheetName, setSheetName] = useState<keyof typeof sheets | null>(null);
  const reportQuery = useReport(filter.month, filter.unit?.id);
  const stuckWorkQuery = useStuckWork(filter.unit?.id);
  const refreshControl = useRefreshControl(() =>
    Promise.all([reportQuery.refetch(), stuckWorkQuery.refetch()]),
  );
  const ActiveSheet = sheetName && sheets[sheetName];

  function changeFilter(changes: Partial<ReportFilter>): void {
    setFilter({ ...filter, ...changes });
    setSheetName(null);
  }

  return (
    <Screen
      title={t('reports.title')}
      dataUpdatedAt={reportQuery.dataUpdatedAt}
      trailing={
        <IconButton
          icon="tray-arrow-down"
          label={t('reports.export')}
          onPress={() => setSheetName('export')}
        />
      }
    >
      <ScrollBody refreshControl={refreshControl}>
        <Row wrap>
          <FilterButton
            label={t('reports.month')}
            value={formatDate(`${filter.month}-01`, 'month')}
            isActive
            onPress={() => setSheetName('month')}
          />
          <FilterButton
            label={t('reports.unit')}
            value={filter.unit?.name ?? t('reports.allUnits')}
            isActive={filter.unit !== null}
            onPress={() => setSheetName('unit')}
          />
        </Row>
        <QueryView query={reportQuery}>
          {({ kpis, trend, units }) => (
            <>
              <Row wrap>
                {kpiNames.map(name => (
                  <FigureCard
                    key={name}
                    icon={kpiAppearances[name].icon}
                    tone={kpiAppearances[name].tone}
                    value={formatKpi(name, kpis) ?? t('reports.noData')}
                    label={t(`reports.kpis.${name}`)}
                    onPress={() => setChartedKpi(name)}
                  />
                ))}
              </Row>
              <FilterPills
                options={kpiNames.map(value => ({
                  value,
                  label: t(`reports.shortNames.${value}`),
                }))}
                value={chartedKpi}
                onChange={setChartedKpi}
              />
              <TrendChart name={chartedKpi} trend={trend} />
              {units.length > 1 && (
                <UnitChart
                  name={chartedKpi}
                  units={units}
                  onSelect={unit => changeFilter({ unit })}
                />
              )}
              <QueryView query={stuckWorkQuery} skeletonCardCount={2}>
                {stuckWork => <StuckWork stuckWork={stuckWork} />}
              </QueryView>
            </>
          )}
        </QueryView>
      </ScrollBody>
      {ActiveSheet && (
        <ActiveSheet filter={filter} onChange={changeFilter} onClose={() => setSheetName(null)} />
      )}
    </Screen>
  );
}
