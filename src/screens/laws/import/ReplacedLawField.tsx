import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/Field';
import { OptionRow } from '../../../components/ListRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLawList } from '../../../hooks/useLaws';
import type { Schema } from '../../../types/api';
import { formatLawLabel } from '../labels';

interface ReplacedLawFieldProps {
  value: Schema<'Law'> | null;
  onChange(law: Schema<'Law'> | null): void;
}

function OwnLawPicker({ value, onChange, onClose }: ReplacedLawFieldProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useLawList(useDebouncedValue(searchText.trim()));
  // The list starts with the organisation's own laws, so it is complete at the first national one.
  const ownLaws = query.data?.filter(law => !law.isNational);
  const hasNextPage = query.hasNextPage && ownLaws?.length === query.data?.length;

  return (
    <PickerSheet
      title={t('laws.import.replaces')}
      search={{ value: searchText, onChange: setSearchText, placeholder: t('laws.library.search') }}
      query={{ ...query, data: ownLaws, hasNextPage }}
      onClose={onClose}
      renderItem={law => (
        <OptionRow
          icon="book-open-variant"
          title={law.lawTitle}
          caption={t('laws.number', { lawNo: law.lawNo })}
          isSelected={law.id === value?.id}
          onPress={() => {
            onChange(law);
            onClose();
          }}
        />
      )}
    />
  );
}

/** Hidden while the organisation has no law of its own to replace. */
export function ReplacedLawField({ value, onChange }: ReplacedLawFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasOnlyNationalLaws = useLawList('').data?.every(law => law.isNational);
  if (hasOnlyNationalLaws && !value) return null;

  return (
    <>
      <SelectField
        label={t('laws.import.replaces')}
        icon="swap-horizontal"
        value={value && formatLawLabel(t, value)}
        placeholder={t('laws.import.replacesNothing')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <OwnLawPicker value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
