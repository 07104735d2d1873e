import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useFormats } from '../hooks/useFormats';
import { useMembers } from '../hooks/useOrganisations';
import { joinCaption } from '../i18n/formats';
import type { Schema } from '../types/api';
import { Avatar } from './Avatar';
import { Chip } from './Chip';
import { OptionRow } from './ListRow';
import { PickerSheet } from './PickerSheet';
import { Row } from './Stack';

/** "Acting: <name> until <date>". */
export function ActingChip({ acting }: { acting: NonNullable<Schema<'Member'>['acting']> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  return (
    <Row>
      <Chip
        tone="violet"
        icon="account-switch-outline"
        label={t('common.acting', {
          name: acting.deputy.displayName,
          date: formatDate(acting.endDate),
        })}
      />
    </Row>
  );
}

interface PeoplePickerProps {
  title: string;
  selectedIds: string[];
  /** Members who are listed but cannot be chosen. */
  disabledIds?: string[];
  onSelect(member: Schema<'Member'>): void;
  onClose(): void;
  isMultiple?: boolean;
  header?: ReactElement;
}

/** The organisation's directory, searched and paged on the server. */
export function PeoplePicker({
  selectedIds,
  disabledIds,
  onSelect,
  header,
  ...props
}: PeoplePickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useMembers({ search: useDebouncedValue(search.trim()) });

  return (
    <PickerSheet
      {...props}
      search={{ value: search, onChange: setSearch, placeholder: t('common.searchPeople') }}
      query={query}
      ListHeaderComponent={header}
      renderItem={member => (
        <OptionRow
          role={props.isMultiple ? 'checkbox' : 'radio'}
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          caption={joinCaption(member.position, member.unitName)}
          isSelected={selectedIds.includes(member.id)}
          disabled={disabledIds?.includes(member.id)}
          onPress={() => onSelect(member)}
        >
          {member.acting && <ActingChip acting={member.acting} />}
        </OptionRow>
      )}
    />
  );
}
