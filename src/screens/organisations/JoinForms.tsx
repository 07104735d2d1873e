import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OnlineButton } from '../../components/OnlineButton';
import { ConfirmPrompt } from '../../components/Prompts';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { NoResultsState } from '../../components/States';
import { SearchField, TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useErrorText } from '../../hooks/useErrorText';
import { useOrganisationSearch, useRequestToJoin } from '../../hooks/useOrganisations';
import type { Schema } from '../../types/api';

export function JoinByName() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useOrganisationSearch(useDebouncedValue(search.trim()));
  const requestToJoin = useRequestToJoin();
  const [selection, setSelection] = useState<Schema<'OrganisationSummary'> | null>(null);

  return (
    <>
      <SearchField
        value={search}
        onChange={setSearch}
        placeholder={t('organisations.searchPlaceholder')}
      />
      <QueryView query={query} skeletonCardCount={2}>
        {organisations =>
          organisations.length === 0 ? (
            <NoResultsState />
          ) : (
            <ListCard>
              {organisations.map(organisation => (
                <ListRow
                  key={organisation.id}
                  icon="bank-outline"
                  title={organisation.name}
                  onPress={() => setSelection(organisation)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {selection && (
        <Sheet title={selection.name} onClose={() => setSelection(null)}>
          <ConfirmPrompt
            text={t('organisations.requestText')}
            button={{ label: t('organisations.sendRequest'), icon: 'send' }}
            doneText={t('organisations.requestSent')}
            onConfirm={() => requestToJoin.mutateAsync({ orgId: selection.id })}
            onDone={() => setSelection(null)}
          />
        </Sheet>
      )}
    </>
  );
}

export function JoinByCode() {
  const { t } = useTranslation();
  const [joinCode, setJoinCode] = useState('');
  const requestToJoin = useRequestToJoin();
  const errorText = useErrorText()(requestToJoin.error);

  function finishRequest(): void {
    setJoinCode('');
    showToast(t('organisations.requestSent'));
  }

  return (
    <>
      <TextField
        label={t('organisations.joinCode')}
        hint={t('organisations.joinCodeHint')}
        error={errorText}
        icon="key-outline"
        value={joinCode}
        onChangeText={setJoinCode}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <OnlineButton
        label={t('organisations.sendRequest')}
        icon="send"
        isLoading={requestToJoin.isPending}
        onPress={() => requestToJoin.mutate({ joinCode }, { onSuccess: finishRequest })}
      />
    </>
  );
}
