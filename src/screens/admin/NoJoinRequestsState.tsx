import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/States';
import { useAdministrationOverview } from '../../hooks/useAdministration';
import { JoinCodeCard } from './JoinCode';

/** Offers the join code, because sharing it is what brings requests. */
export function NoJoinRequestsState() {
  const { t } = useTranslation();
  const overview = useAdministrationOverview().data;
  return (
    <>
      <EmptyState
        icon="account-plus-outline"
        title={t('joinRequests.emptyTitle')}
        text={t('joinRequests.emptyText')}
      />
      {overview && <JoinCodeCard joinCode={overview.joinCode} />}
    </>
  );
}
