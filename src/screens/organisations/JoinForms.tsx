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
import { useAccount } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useErrorText } from '../../hooks/useErrorText';
import { useOrganisationSearch, useRequestToJoin } from '../../hooks/useOrganisations';
import type { Schema } from '../../types/api';

interface OrganisationRowProps {
  organisation: Schema<'OrganisationSummary'>;
  onPress(): void;
}

/** Disabled for an organisation that the user has joined or asked to join. */
function OrganisationRow({ organisation, onPress }: OrganisationRowProps) {
  const { t } = useTranslation();
  const status = useAccount().data?.memberships.find(
    ({ orgId }) => orgId === organisation.id,
  )?.status;
  if (status !== 'active' && status !== 'pending')
    return <ListRow icon="bank-outline" title={organisation.name} onPress={onPress} />;
  return (
    <ListRow
      icon="bank-outline"
      title={organisation.name}
      caption={
        status === 'active' ? t('errors.ALREADY_MEMBER') : t('organisations.alreadyRequested')
      }
      disabled
    />
  );
}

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
                <OrganisationRow
                  key={organisation.id}
                  organisation={organisation}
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

  const sendRequest = (): void => requestToJoin.mutate({ joinCode }, { onSuccess: finishRequest });

  return (
    <>
      <TextField
        label={t('organisations.joinCode')}
        hint={t('organisations.joinCodeHint')}
        error={errorText}
        icon="key-outline"
        value={joinCode}
        onChangeText={setJoinCode}
        onSubmitEditing={sendRequest}
        returnKeyType="send"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <OnlineButton
        label={t('organisations.sendRequest')}
        icon="send"
        isLoading={requestToJoin.isPending}
        onPress={sendRequest}
      />
    </>
  );
}
