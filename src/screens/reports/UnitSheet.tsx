import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/ListRow';
import { PickerSheet } from '../../components/PickerSheet';
import { getUnitIndent } from '../../components/UnitPicker';
import { useReportUnits } from '../../hooks/useReports';
import { flattenUnitTree } from '../../services/unitTree';
import type { FilterSheetProps } from './reportFilter';

/** Lists only the units whose reports the user may read. */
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
        search === '' ? (
          <OptionRow
            title={t('reports.allUnits')}
            isSelected={!filter.unit}
            onPress={() => onChange({ unit: null })}
          />
        ) : null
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
