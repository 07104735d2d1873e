import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { joinCaption } from '../../i18n/formats';
import type { Schema } from '../../types/api';

const listAppearances = {
  overdueDocuments: { icon: 'clock-alert-outline', tone: 'danger' },
  waitingSteps: { icon: 'timer-sand', tone: 'warning' },
} as const;
type ListName = keyof typeof listAppearances;

function StuckList({ name, list }: { name: ListName; list: Schema<'StuckList'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = listAppearances[name];
  const { items, totalCount } = list;

  return (
    <>
      <Row>
        <Column fill>
          <Heading>{t(`reports.stuck.titles.${name}`)}</Heading>
        </Column>
        {totalCount > 0 && (
          <Chip
            tone={tone}
            label={
              totalCount > items.length
                ? t('reports.stuck.shownOfTotal', { shown: items.length, total: totalCount })
                : String(totalCount)
            }
          />
        )}
      </Row>
      <ListCard>
        {totalCount === 0 && (
          <ListRow
            icon="check-circle-outline"
            tone="success"
            title={t(`reports.stuck.empty.${name}`)}
          />
        )}
        {items.map(({ document, unitName, approver, dayCount }, index) => (
          <ListRow
            key={document?.id ?? index}
            disabled={!document}
            title={document?.title ?? t('reports.stuck.restricted')}
            caption={joinCaption(document?.refNo, approver?.displayName, unitName)}
            trailing={
              <Chip
                tone={tone}
                icon={document ? icon : 'lock-outline'}
                label={
                  dayCount === 0
                    ? t('reports.stuck.underOneDay')
                    : t('reports.stuck.dayCount', { count: dayCount })
                }
              />
            }
            onPress={
              document
                ? () => navigation.navigate('Document', { documentId: document.id })
                : undefined
            }
          />
        ))}
      </ListCard>
    </>
  );
}

/** The state now, whichever month the report shows. */
export function StuckWork({ stuckWork }: { stuckWork: Schema<'StuckWork'> }) {
  return (
    <>
      <StuckList name="overdueDocuments" list={stuckWork.overdueDocuments} />
      <StuckList name="waitingSteps" list={stuckWork.waitingSteps} />
    </>
  );
}
