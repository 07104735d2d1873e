import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PickerSheet } from '../../../components/PickerSheet';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useDocumentList } from '../../../hooks/useDocuments';
import { joinCaption } from '../../../i18n/formats';
import type { Schema } from '../../../types/api';

interface DocumentPickerProps {
  onSelect(document: Schema<'DocumentSummary'>): void;
  onClose(): void;
}

export function DocumentPicker({ onSelect, onClose }: DocumentPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDocumentList({ search: useDebouncedValue(searchText.trim()) });

  return (
    <PickerSheet
      title={t('chat.shareDocument')}
      search={{
        value: searchText,
        onChange: setSearchText,
        placeholder: t('documents.searchPlaceholder'),
      }}
      query={query}
      onClose={onClose}
      ListHeaderComponent={<Notice icon="lock-outline" text={t('chat.shareDocumentHint')} />}
      renderItem={document => (
        <ListRow
          icon="file-document-outline"
          title={document.title}
          caption={joinCaption(document.refNo, t(`documents.statuses.${document.status}`))}
          onPress={() => onSelect(document)}
        />
      )}
    />
  );
}
