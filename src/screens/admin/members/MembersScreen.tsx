import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button, FloatingButton, IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { ActingChip } from '../../../components/PeoplePicker';
import { Screen } from '../../../components/Screen';
import { UnitPicker, type UnitChoice } from '../../../components/UnitPicker';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMembers } from '../../../hooks/useOrganisations';
import { joinCaption } from '../../../i18n/formats';
import type { Tone } from '../../../theme';
import type { Schema } from '../../../types/api';
import { JoinCodeSheet } from '../JoinCode';
import { SearchList } from '../SearchList';
import { MemberSheet } from './MemberSheet';

const roleTones: Record<Schema<'Role'>, Tone> = {
  member: 'neutral',
  approver: 'success',
  secretariat: 'info',
  admin: 'primary',
};

export function MembersScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [unit, setUnit] = useState<UnitChoice | null>(null);
  const [isPickingUnit, setIsPickingUnit] = useState(false);
  const [isInviting, setIsInviting] = useState(false);
  const [openMember, setOpenMember] = useState<Schema<'Member'> | null>(null);
  const query = useMembers({ search: useDebouncedValue(search.trim()), unitId: unit?.id });

  function filterByUnit(choice: UnitChoice): void {
    setIsPickingUnit(false);
    setUnit(choice);
  }

  return (
    <Screen
      title={t('members.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      trailing={
        <IconButton
          icon="filter-variant"
          label={t('members.filterByUnit')}
          onPress={() => setIsPickingUnit(true)}
        />
      }
    >
      <SearchList
        search={{ value: search, onChange: setSearch, placeholder: t('common.searchPeople') }}
        filters={
          unit && (
            <Button variant="tinted" icon="close" label={unit.name} onPress={() => setUnit(null)} />
          )
        }
        query={query}
        renderItem={member => (
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            caption={joinCaption(member.position, member.unitName)}
            trailing={null}
            chip={<Chip tone={roleTones[member.role]} label={t(`roles.${member.role}`)} />}
            onPress={() => setOpenMember(member)}
          >
            {member.acting && <ActingChip acting={member.acting} />}
          </ListRow>
        )}
      />
      <FloatingButton
        icon="account-plus-outline"
        label={t('members.invite')}
        onPress={() => setIsInviting(true)}
      />
      {isInviting && <JoinCodeSheet onClose={() => setIsInviting(false)} />}
      {isPickingUnit && (
        <UnitPicker
          title={t('members.filterByUnit')}
          selectedIds={unit ? [unit.id] : []}
          onSelect={filterByUnit}
          onClose={() => setIsPickingUnit(false)}
        />
      )}
      {openMember && <MemberSheet person={openMember} onClose={() => setOpenMember(null)} />}
    </Screen>
  );
}
