import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { getVisibleData, QueryBody, QueryList } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { Heading } from '../../../components/Text';
import { WaitingAction } from '../../../components/WaitingAction';
import { useDocument, useTimeline } from '../../../hooks/useDocuments';
import { useWaitingActions } from '../../../hooks/useQueue';
import type { RootScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { ApprovalStepsCard } from '../../approvals/ApprovalSteps';
import { ForwardCards } from '../../forwarding/ForwardCards';
import { DocumentTextCard } from '../../scan/DocumentTextCard';
import { SignersCard } from '../../signing/SignersCard';
import { ActionBar, ActionMenu } from './ActionControls';
import { ActionPrompt, type PromptedAction } from './ActionPrompt';
import { AttachmentsCard } from './AttachmentsCard';
import { listOfferedActions, type ActionName } from './documentActions';
import { MachineSummaryCard } from './MachineSummaryCard';
import { OverviewCard } from './OverviewCard';
import { ReturnReasonCard } from './ReturnReasonCard';
import { TimelineRow } from './TimelineRow';

/** A prompt keeps the document as it was on opening, so a live update cannot change what it confirms. */
type SheetState = { name: 'menu' | PromptedAction; document: Schema<'DocumentDetail'> };

interface DocumentSectionsProps {
  document: Schema<'DocumentDetail'>;
  events: Schema<'TimelineEvent'>[];
}

function DocumentSections({ document, events }: DocumentSectionsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.sections}>
      <OverviewCard document={document} />
      <ReturnReasonCard document={document} events={events} />
      <ForwardCards forwards={document.forwards} />
      <AttachmentsCard attachments={document.attachments} />
      <SignersCard signRequest={document.signRequest} />
      <ApprovalStepsCard steps={document.approvalSteps} />
      <MachineSummaryCard document={document} />
      <DocumentTextCard document={document} />
      <Heading>{t('documents.timeline')}</Heading>
    </Column>
  );
}

export function DocumentScreen({ navigation, route }: RootScreenProps<'Document'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const query = useDocument(documentId);
  const timeline = useTimeline(documentId);
  const [waitingAction] = useWaitingActions(documentId);
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const closeSheet = (): void => setSheet(null);

  const document = getVisibleData(query);
  if (!document)
    return (
      <Screen title={t('documents.detailTitle')}>
        <QueryBody query={query}>{() => null}</QueryBody>
      </Screen>
    );

  const actions = waitingAction ? [] : listOfferedActions(document);
  const selectAction = (name: ActionName): void => {
    if (name !== 'edit' && name !== 'sign' && name !== 'request_signatures')
      return setSheet({ name, document });
    closeSheet();
    if (name === 'edit') navigation.navigate('EditDocument', { documentId });
    if (name === 'request_signatures') navigation.navigate('RequestSignatures', { documentId });
    if (name === 'sign' && document.signRequest)
      navigation.navigate('Sign', { documentId, signRequestId: document.signRequest.id });
  };
  const actionBar = actions.length > 0 && <ActionBar actions={actions} onSelect={selectAction} />;

  return (
    <Screen
      title={document.refNo ?? t('documents.statuses.draft')}
      subtitle={t(`documents.directions.${document.direction}`)}
      dataUpdatedAt={query.dataUpdatedAt}
      trailing={
        actions.length > 0 && (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setSheet({ name: 'menu', document })}
          />
        )
      }
      footer={waitingAction ? <WaitingAction type={waitingAction.type} /> : actionBar}
    >
      <QueryList
        query={{ ...timeline, refetch: () => Promise.all([query.refetch(), timeline.refetch()]) }}
        ListHeaderComponent={<DocumentSections document={document} events={timeline.data ?? []} />}
        renderItem={(event, index) => (
          <TimelineRow
            event={event}
            isFirst={index === 0}
            isLast={event === timeline.data?.at(-1)}
          />
        )}
        emptyState={null}
        contentContainerStyle={styles.list}
      />
      {sheet && (
        <Sheet
          title={
            sheet.name === 'menu' ? t('common.moreActions') : t(`documents.actions.${sheet.name}`)
          }
          onClose={closeSheet}
        >
          {sheet.name === 'menu' ? (
            <ActionMenu actions={actions} onSelect={selectAction} />
          ) : (
            <ActionPrompt name={sheet.name} document={sheet.document} onDone={closeSheet} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginBottom: spacing.sm },
  list: { gap: 0 },
});
