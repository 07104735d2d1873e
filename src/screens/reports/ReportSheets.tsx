import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ExportButtons } from '../../components/files/ExportButtons';
import { OptionRow } from '../../components/ListRow';
import { Hint } from '../../components/Notice';
import { PeriodStepper } from '../../components/PeriodStepper';
import { PickerSheet } from '../../components/PickerSheet';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { getUnitIndent, type UnitChoice } from '../../components/UnitPicker';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import { useReportUnits } from '../../hooks/useReports';
import { useIsOnline } from '../../hooks/useServices';
import { joinCaption } from '../../i18n/formats';
import { addMonths, formatShortMonth, getMonth } from '../../i18n/months';
import { flattenUnitTree } from '../../services/unitTree';

export interface ReportFilter {
  month: string;
  /** Null for every unit that the user may see. */
  unit: UnitChoice | null;
}

interface FilterSheetProps {
  filter: ReportFilter;
  onChange(changes: Partial<ReportFilter>): void;
  onClose(): void;
}

const MONTH_GRID = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [9, 10, 11],
];
const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const exportIcons = { kpis: 'chart-bar', attendance: 'account-clock-outline' } as const;
type ExportName = keyof typeof exportIcons;

export function MonthSheet({ filter, onChange, onClose }: FilterSheetProps) {
  const { t, i18n } = useTranslation();
  const currentMonth = getMonth(useFormats().getDate());
  const [year, setYear] = useState(Number(filter.month.slice(0, 4)));
  return (
    <Sheet title={t('reports.month')} onClose={onClose}>
      <PeriodStepper
        title={String(year)}
        isLatest={`${year}-12` >= currentMonth}
        onStep={direction => setYear(year + direction)}
      />
      {MONTH_GRID.map((monthIndexes, rowIndex) => (
        <Row key={rowIndex}>
          {monthIndexes.map(monthIndex => {
            const month = addMonths(`${year}-01`, monthIndex);
            return (
              <Button
                key={month}
                fill
                label={formatShortMonth(month, i18n.language)}
                variant={month === filter.month ? 'primary' : 'tinted'}
                disabled={month > currentMonth}
                onPress={() => onChange({ month })}
              />
            );
          })}
        </Row>
      ))}
    </Sheet>
  );
}

export function UnitSheet({ filter, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useReportUnits();
  return (
    <PickerSheet
      title={t('reports.unit')}
      search={{ value: search, onChange: setSearch, placeholder: t('common.searchUnits') }}
      query={{ data: data && flattenUnitTree(data, search), error, refetch }}
      onClose={onClose}
      ListHeaderComponent={
        <OptionRow
          title={t('reports.allUnits')}
          isSelected={!filter.unit}
          onPress={() => onChange({ unit: null })}
        />
      }
      renderItem={unit => (
        <View style={{ paddingLeft: getUnitIndent(unit) }}>
          <OptionRow
            title={unit.name}
            isSelected={unit.id === filter.unit?.id}
            onPress={() => onChange({ unit })}
          />
        </View>
      )}
    />
  );
}

export function ExportSheet({
  filter: { month, unit },
  onClose,
}: Omit<FilterSheetProps, 'onChange'>) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormats();
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
  const [name, setName] = useState<ExportName>('kpis');
  const query = `month=${month}&language=${i18n.language}${unit ? `&unitId=${unit.id}` : ''}`;
  const file = {
    fileUrl: `/orgs/${orgId}/reports/${name}.xlsx?${query}`,
    name: `${name}-${month}.xlsx`,
    mime: XLSX_MIME,
  };

  return (
    <Sheet title={t('reports.export')} onClose={onClose}>
      <Caption>
        {joinCaption(formatDate(`${month}-01`, 'month'), unit?.name ?? t('reports.allUnits'))}
      </Caption>
      <View role="radiogroup">
        {(Object.keys(exportIcons) as ExportName[]).map(option => (
          <OptionRow
            key={option}
            icon={exportIcons[option]}
            title={t(`reports.exportTitles.${option}`)}
            caption={t(`reports.exportTexts.${option}`)}
            isSelected={option === name}
            onPress={() => setName(option)}
          />
        ))}
      </View>
      {isOnline ? (
        <ExportButtons file={file} isGenerated />
      ) : (
        <Hint text={t('common.needsConnection')} />
      )}
    </Sheet>
  );
}
