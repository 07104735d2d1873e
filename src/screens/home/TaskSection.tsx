import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FigureCard, ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useDueText } from '../../components/documents/DocumentChips';
import { taskAppearances } from '../../components/documents/taskAppearances';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Caption, Heading } from '../../components/Text';
import { useWaitingActions } from '../../hooks/useQueue';
import { joinCaption } from '../../i18n/formats';
import { useOpenTab } from '../../navigation/useOpenTab';
import { tones } from '../../theme';
import type { Schema } from '../../types/api';

type TaskKind = Schema<'DocumentTaskKind'>;

/** These figure cards are shown even at zero. */
const PERMANENT_KINDS: TaskKind[] = ['sign', 'approve'];
/** Keeps today's meetings and the quick actions within reach. The figure cards list the rest. */
const MAXIMUM_TASK_ROWS = 6;

function TaskRow({ kind, document }: { kind: TaskKind; document: Schema<'DocumentSummary'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const due = useDueText(document);
  const isWaitingToSend = useWaitingActions(document.id).length > 0;
  const warning = joinCaption(
    document.urgency !== 'normal' && t(`documents.urgencies.${document.urgency}`),
    due?.isDueOrOverdue && due.text,
  );
  return (
    <ListRow
      {...taskAppearances[kind]}
      title={document.title}
      caption={joinCaption(t(`documents.tasks.${kind}`), document.refNo)}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    >
      {warning !== '' && (
        <Caption weight="medium" color={tones.danger.text}>
          {warning}
        </Caption>
      )}
      {isWaitingToSend && (
        <Row>
          <Chip tone="warning" icon="progress-upload" label={t('queue.waiting')} />
        </Row>
      )}
    </ListRow>
  );
}

export function TaskFigures({ home }: { home: Schema<'Home'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <Row wrap gap="md">
      {home.taskGroups
        .filter(({ kind, count }) => count > 0 || PERMANENT_KINDS.includes(kind))
        .map(({ kind, count }) => (
          <FigureCard
            key={kind}
            {...taskAppearances[kind]}
            value={count}
            label={t(`documents.tasks.${kind}`)}
            onPress={() =>
              kind === 'approve'
                ? openTab('Approvals')
                : navigation.navigate('DocumentTasks', { kind })
            }
          />
        ))}
      {home.joinRequestCount > 0 && (
        <FigureCard
          icon="account-plus-outline"
          tone="success"
          value={home.joinRequestCount}
          label={t('joinRequests.title')}
          onPress={() => navigation.navigate('JoinRequests')}
        />
      )}
    </Row>
  );
}

export function TaskList({ taskGroups }: Pick<Schema<'Home'>, 'taskGroups'>) {
  const { t } = useTranslation();
  const rows = taskGroups.flatMap(({ kind, documents }) =>
    documents.map(document => (
      <TaskRow key={`${kind}:${document.id}`} kind={kind} document={document} />
    )),
  );
  if (rows.length === 0) return null;
  return (
    <>
      <Heading>{t('home.waitingForYou')}</Heading>
      <ListCard>{rows.slice(0, MAXIMUM_TASK_ROWS)}</ListCard>
    </>
  );
}
