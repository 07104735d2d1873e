import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmPrompt } from '../../components/Prompts';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';

import { useFormats } from '../../hooks/useFormats';
import { useDecideJoinRequest, useJoinRequests } from '../../hooks/useOrganisations';
import { joinCaption } from '../../i18n/formats';
import type { Schema } from '../../types/api';
import { AssignmentForm } from './AssignmentForm';
import { NoJoinRequestsState } from './NoJoinRequestsState';

interface Review {
  request: Schema<'JoinRequest'>;
  isApproval: boolean;
}

function ReviewSheet({
  review: { request, isApproval },
  onClose,
}: {
  review: Review;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const decide = useDecideJoinRequest(request.id);
  return (
    <Sheet title={request.displayName} onClose={onClose}>
      {isApproval ? (
        <AssignmentForm
          draftName={`joinRequest:${request.id}`}
          button={{ label: t('documents.actions.approve'), icon: 'check', variant: 'success' }}
          doneText={t('joinRequests.approved')}
          onSubmit={decide.mutateAsync}
          onDone={onClose}
        />
      ) : (
        <ConfirmPrompt
          text={t('joinRequests.declineText')}
          button={{ label: t('joinRequests.decline'), variant: 'danger' }}
          doneText={t('joinRequests.declined')}
          onConfirm={() => decide.mutateAsync(null)}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}

export function JoinRequestsScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const query = useJoinRequests();
  const [review, setReview] = useState<Review | null>(null);

  return (
    <Screen title={t('joinRequests.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        emptyState={<NoJoinRequestsState />}
        renderItem={request => (
          <Card label={request.displayName}>
            <ListRow
              leading={<Avatar name={request.displayName} />}
              title={request.displayName}
              caption={joinCaption(request.contact, formatDay(request.requestedAt))}
            />
            <ButtonRow>
              <Button
                fill
                label={t('joinRequests.decline')}
                icon="close"
                variant="dangerOutline"
                onPress={() => setReview({ request, isApproval: false })}
              />
              <Button
                fill
                label={t('documents.actions.approve')}
                icon="check"
                variant="success"
                onPress={() => setReview({ request, isApproval: true })}
              />
            </ButtonRow>
          </Card>
        )}
      />
      {review && <ReviewSheet review={review} onClose={() => setReview(null)} />}
    </Screen>
  );
}
