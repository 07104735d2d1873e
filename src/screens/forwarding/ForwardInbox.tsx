import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DueChip, UrgencyChip } from '../../components/documents/DocumentChips';
import { taskAppearances } from '../../components/documents/taskAppearances';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { EmptyState } from '../../components/States';
import { Caption, Text } from '../../components/Text';
import type { PagedQuery } from '../../hooks/useApi';
import { useFormats } from '../../hooks/useFormats';
import type { ForwardCommand } from '../../hooks/useForwards';
import { joinCaption } from '../../i18n/formats';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { ActingForChip } from '../approvals/ActingForChip';
import { actionAppearances } from '../documents/detail/documentActions';
import { getOnwardCommand, HandleForwardPrompt, type ForwardAction } from './HandleForwardPrompt';

function ForwardItemCard({
  item,
  onSelect,
}: {
  item: Schema<'ForwardItem'>;
  onSelect(command: ForwardCommand): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormats();
  const { document, sender, recipientName, instruction, actingFor, sentAt } = item;
  const taskKind = item.status === 'routing' ? 'route' : 'act';
  const onwardCommand = getOnwardCommand(item);
  const { icon, variant } = actionAppearances[onwardCommand];

  return (
    <Card label={document.title} style={styles.card}>
      <ListRow
        {...taskAppearances[taskKind]}
        title={document.title}
        caption={joinCaption(document.refNo, formatDay(sentAt))}
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
      >
        <Caption>{`${sender.displayName} → ${recipientName}`}</Caption>
      </ListRow>
      <Row wrap gap="xs">
        <Chip tone={taskAppearances[taskKind].tone} label={t(`documents.tasks.${taskKind}`)} />
        {actingFor && <ActingForChip principal={actingFor} />}
        <UrgencyChip urgency={document.urgency} />
        <DueChip document={document} />
      </Row>
      {instruction ? (
        <Text variant="small" numberOfLines={3}>
          {instruction}
        </Text>
      ) : null}
      <ButtonRow>
        <Button
          fill
          variant="dangerOutline"
          icon="undo-variant"
          label={t('documents.actions.return_forward')}
          onPress={() => onSelect('return_forward')}
        />
        <Button
          fill
          variant={variant}
          icon={icon}
          label={t(`documents.actions.${onwardCommand}`)}
          onPress={() => onSelect(onwardCommand)}
        />
      </ButtonRow>
    </Card>
  );
}

/** The forwards that the user has to route or act on. */
export function ForwardInbox({ query }: { query: PagedQuery<Schema<'ForwardItem'>> }) {
  const { t } = useTranslation();
  const [action, setAction] = useState<ForwardAction | null>(null);
  const closeSheet = (): void => setAction(null);
  return (
    <>
      <QueryList
        query={query}
        renderItem={item => (
          <ForwardItemCard
            item={item}
            onSelect={command => setAction({ command, forward: item })}
          />
        )}
        emptyState={
          <EmptyState
            icon="share-outline"
            title={t('forwarding.emptyTitle')}
            text={t('forwarding.emptyText')}
          />
        }
      />
      {action && (
        <Sheet title={t(`documents.actions.${action.command}`)} onClose={closeSheet}>
          <HandleForwardPrompt {...action} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
