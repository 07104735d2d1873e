import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Hint } from '../../components/Notice';
import { QueryList } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { EmptyState, NoResultsState } from '../../components/States';
import { showToast } from '../../components/Toast';
import { useOpenDirectConversation } from '../../hooks/useConversations';
import { useErrorText } from '../../hooks/useErrorText';
import { useMembers } from '../../hooks/useOrganisations';
import { useAccountServices, useIsOnline } from '../../hooks/useServices';
import { colors, spacing } from '../../theme';
import { PersonCard } from './PersonCard';

interface ContactListProps {
  search: string;
  /** Shown above the colleagues, if there are any. */
  header?: ReactElement;
  onOpen(conversationId: string): void;
}

/** The colleagues who match `search`. Pressing one opens the one-to-one conversation. */
export function ContactList({ search, header, onOpen }: ContactListProps) {
  const { t } = useTranslation();
  const { userId } = useAccountServices();
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  const query = useMembers({ search });
  const colleagues = query.data?.filter(member => member.id !== userId);
  const opening = useOpenDirectConversation();

  function openConversation(peerId: string): void {
    opening.mutate(peerId, {
      onSuccess: ({ id }) => onOpen(id),
      onError: error => showToast(getErrorText(error), 'error'),
    });
  }

  return (
    <QueryList
      query={{ ...query, data: colleagues }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        colleagues?.length ? (
          <Column gap="sm">
            {!isOnline && <Hint text={t('chat.startNeedsConnection')} />}
            {header}
          </Column>
        ) : undefined
      }
      renderItem={colleague => (
        <PersonCard
          person={colleague}
          trailing={
            opening.isPending &&
            opening.variables === colleague.id && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
            )
          }
          disabled={!isOnline || opening.isPending}
          onPress={() => openConversation(colleague.id)}
        />
      )}
      emptyState={
        search === '' ? (
          <EmptyState
            icon="account-group-outline"
            title={t('chat.noContactsTitle')}
            text={t('chat.noColleaguesText')}
          />
        ) : (
          <NoResultsState />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
