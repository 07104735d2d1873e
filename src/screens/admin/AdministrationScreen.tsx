import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Badge } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Caption, Heading } from '../../components/Text';
import { useAdministrationOverview } from '../../hooks/useAdministration';
import { useRosterSummary } from '../../hooks/useAttendanceAdmin';
import { useMembership } from '../../hooks/useMembership';
import { tones } from '../../theme';
import type { Schema } from '../../types/api';
import {
  administrationSections,
  type AdministrationEntry,
  type AdministrationRoute,
} from './administrationEntries';
import { JoinCodeCard } from './JoinCode';
import { SetupChecklist } from './SetupChecklist';

interface EntryRowProps {
  entry: AdministrationEntry;
  overview: Schema<'AdministrationOverview'>;
  /** The number of items that await the admin's decision. */
  pendingCount?: number;
}

function EntryRow({ entry, overview, pendingCount = 0 }: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { route, label, caption, icon, tone, getCount } = entry;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(label)}
      caption={t(caption)}
      trailing={
        <Row gap="xs">
          {getCount && <Caption weight="medium">{getCount(overview)}</Caption>}
          <Badge count={pendingCount} />
          <Icon name="chevron-right" color={tones.neutral.accent} />
        </Row>
      }
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function AdministrationScreen() {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  const query = useAdministrationOverview();
  const pendingCounts: Partial<Record<AdministrationRoute, number>> = {
    JoinRequests: query.data?.joinRequestCount,
    StaffAttendance: useRosterSummary().data?.pendingReviewCount,
  };
  return (
    <Screen title={t('admin.title')} subtitle={orgName} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryBody query={query}>
        {overview => (
          <>
            <SetupChecklist overview={overview} />
            {administrationSections.map(({ title, entries }) => (
              <Fragment key={title}>
                <Heading>{t(title)}</Heading>
                <ListCard>
                  {entries.map(entry => (
                    <EntryRow
                      key={entry.route}
                      entry={entry}
                      overview={overview}
                      pendingCount={pendingCounts[entry.route]}
                    />
                  ))}
                </ListCard>
              </Fragment>
            ))}
            <JoinCodeCard joinCode={overview.joinCode} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
