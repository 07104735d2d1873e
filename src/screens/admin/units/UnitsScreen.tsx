import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { Caption } from '../../../components/Text';
import { getUnitIndent } from '../../../components/UnitPicker';
import { useUnits, useUnitTree } from '../../../hooks/useOrganisations';
import type { UnitNode } from '../../../services/unitTree';
import { colors, tones } from '../../../theme';
import { SearchList } from '../SearchList';
import { UnitSheet, type UnitTarget } from './UnitSheet';

function UnitRow({ unit, onOpen }: { unit: UnitNode; onOpen(target: UnitTarget): void }) {
  const { t } = useTranslation();
  const { name, head, depth, parentUnitId } = unit;
  const icon = depth > 0 ? 'subdirectory-arrow-right' : 'bank-outline';
  return (
    <Row gap="xs" style={{ paddingLeft: getUnitIndent(unit) }}>
      <Column fill>
        <ListRow
          leading={
            <Icon name={icon} size={20} color={depth > 0 ? tones.neutral.accent : colors.primary} />
          }
          title={name}
          trailing={null}
          onPress={() => onOpen({ unit, parentUnitId })}
        >
          <Caption color={head ? colors.textSecondary : tones.warning.text}>
            {head?.displayName ?? t('units.noHead')}
          </Caption>
        </ListRow>
      </Column>
      <IconButton
        icon="plus"
        variant="plain"
        label={t('units.addUnder', { name })}
        onPress={() => onOpen({ parentUnitId: unit.id })}
      />
    </Row>
  );
}

export function UnitsScreen() {
  const { t } = useTranslation();

  const [search, setSearch] = useState('');
  const [target, setTarget] = useState<UnitTarget | null>(null);

  const query = useUnitTree(search);
  const rootUnit = useUnits().data?.find(unit => unit.parentUnitId === null);

  return (
    <Screen title={t('units.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <SearchList
        search={{ value: search, onChange: setSearch, placeholder: t('common.searchUnits') }}
        query={query}
        renderItem={unit => <UnitRow unit={unit} onOpen={setTarget} />}
      />
      {rootUnit && (
        <FloatingButton
          icon="plus"
          label={t('units.add')}
          onPress={() => setTarget({ parentUnitId: rootUnit.id })}
        />
      )}
      {target && <UnitSheet {...target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
