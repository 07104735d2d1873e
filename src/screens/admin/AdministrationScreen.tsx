import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useAdministrationOverview } from '../../hooks/useAdministration';
import { useMembership } from '../../hooks/useMembership';
import type { RootScreenProps } from '../../navigation/routes';
import { tones } from '../../theme';
import { administrationEntries } from './administrationEntries';
import { JoinCodeCard } from './JoinCodeCard';
import { SetupChecklist } from './SetupChecklist';

function CountChevron({ count = 0 }: { count?: number }) {
  return (
    <Row gap="xs">
      {count > 0 && <Chip label={String(count)} />}
      <Icon name="chevron-right" color={tones.neutral.accent} />
    </Row>
  );
}

export function AdministrationScreen({ navigation }: RootScreenProps<'Administration'>) {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  const query = useAdministrationOverview();
  return (
    <Screen title={t('admin.title')} subtitle={orgName} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryBody query={query}>
        {overview => (
          <>
            <SetupChecklist overview={overview} />
            <ListCard>
              {administrationEntries.map(({ route, label, caption, icon, tone, getCount }) => (
                <ListRow
                  key={route}
                  icon={icon}
                  tone={tone}
                  title={t(label)}
                  caption={t(caption)}
                  trailing={<CountChevron count={getCount?.(overview)} />}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </ListCard>
            <JoinCodeCard joinCode={overview.joinCode} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
