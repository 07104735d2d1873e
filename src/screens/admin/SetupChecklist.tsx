import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Caption, Heading } from '../../components/Text';
import { useAdministrationOverview } from '../../hooks/useAdministration';
import { useMembership } from '../../hooks/useMembership';
import { tones } from '../../theme';
import type { Schema } from '../../types/api';
import { setupSteps } from './administrationEntries';
import { JoinCodeCard } from './JoinCode';

/** Renders nothing once every step is done. */
export function SetupChecklist({ overview }: { overview: Schema<'AdministrationOverview'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneCount = setupSteps.filter(step => step.isDone(overview)).length;
  if (doneCount === setupSteps.length) return null;

  const progressText = t('admin.setup.progress', { done: doneCount, total: setupSteps.length });
  const openMarks = { leading: <Icon name="circle-outline" color={tones.neutral.accent} /> };
  const doneMarks = {
    leading: <Icon name="check-circle" color={tones.success.text} />,
    trailing: <Caption color={tones.success.text}>{t('common.done')}</Caption>,
  };
  return (
    <Card label={t('admin.setup.title')}>
      <Column>
        <Heading>{t('admin.setup.title')}</Heading>
        <Caption>{progressText}</Caption>
      </Column>
      <ProgressBar fraction={doneCount / setupSteps.length} label={progressText} tone="success" />
      <View>
        {setupSteps.map(({ route, label, isDone }) => (
          <ListRow
            key={label}
            title={t(label)}
            {...(isDone(overview) ? doneMarks : openMarks)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Card>
  );
}

/** Shown on an admin's Home until the organisation has units and members to work with. */
export function NewOrganisationSetup() {
  const { role } = useMembership();
  const overview = useAdministrationOverview().data;
  if (role !== 'admin' || !overview || (overview.unitCount > 1 && overview.memberCount > 1))
    return null;
  return (
    <>
      <SetupChecklist overview={overview} />
      <JoinCodeCard joinCode={overview.joinCode} />
    </>
  );
}
