import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButtons } from '../../components/files/ExportButtons';
import { OptionRow } from '../../components/ListRow';
import { Hint, Notice } from '../../components/Notice';
import { Sheet, SheetFooter } from '../../components/Sheet';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import { useIsOnline } from '../../hooks/useServices';
import { joinCaption } from '../../i18n/formats';
import type { ReportFilter } from './reportFilter';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const exportIcons = { kpis: 'chart-bar', attendance: 'account-clock-outline' } as const;
type ExportName = keyof typeof exportIcons;

interface ExportSheetProps {
  filter: ReportFilter;
  onClose(): void;
}

export function ExportSheet({ filter: { month, unit }, onClose }: ExportSheetProps) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormats();
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
  const [exportName, setExportName] = useState<ExportName>('kpis');
  const query = `month=${month}&language=${i18n.language}${unit ? `&unitId=${unit.id}` : ''}`;
  const file = {
    fileUrl: `/orgs/${orgId}/reports/${exportName}.xlsx?${query}`,
    name: `${exportName}-${month}.xlsx`,
    mime: XLSX_MIME,
  };

  return (
    <Sheet title={t('reports.export')} onClose={onClose}>
      <Notice
        icon="filter-variant"
        text={joinCaption(formatDate(`${month}-01`, 'month'), unit?.name ?? t('reports.allUnits'))}
      />
      <View role="radiogroup">
        {(Object.keys(exportIcons) as ExportName[]).map(option => (
          <OptionRow
            key={option}
            icon={exportIcons[option]}
            title={t(`reports.exportTitles.${option}`)}
            caption={t(`reports.exportTexts.${option}`)}
            isSelected={option === exportName}
            onPress={() => setExportName(option)}
          />
        ))}
      </View>
      <SheetFooter>
        {isOnline ? (
          <ExportButtons file={file} isGenerated />
        ) : (
          <Hint text={t('common.needsConnection')} />
        )}
      </SheetFooter>
    </Sheet>
  );
}
