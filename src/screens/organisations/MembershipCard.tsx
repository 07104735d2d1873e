import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow, OptionRow } from '../../components/ListRow';
import { ConfirmPrompt } from '../../components/Prompts';
import { Sheet } from '../../components/Sheet';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useCancelJoinRequest } from '../../hooks/useOrganisations';
import { useServices } from '../../hooks/useServices';
import { joinCaption } from '../../i18n/formats';
import type { Schema } from '../../types/api';

const statusTones = { pending: 'warning', declined: 'danger', removed: 'neutral' } as const;

export function MembershipCard({ membership }: { membership: Schema<'OwnMembership'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const { id, orgId, orgName, status } = membership;
  const isCurrent = useOptionalMembership()?.orgId === orgId;
  const cancelRequest = useCancelJoinRequest();
  const [isCancelling, setIsCancelling] = useState(false);

  if (status === 'active') {
    return (
      <Card>
        <OptionRow
          icon="bank-outline"
          tone="success"
          title={orgName}
          caption={joinCaption(t(`roles.${membership.role}`), membership.unitName)}
          isSelected={isCurrent}
          onPress={() => (isCurrent ? navigation.goBack() : session.updateSettings({ orgId }))}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="bank-outline"
        tone={statusTones[status]}
        title={orgName}
        caption={t(`organisations.statusTexts.${status}`)}
        chip={<Chip tone={statusTones[status]} label={t(`organisations.statuses.${status}`)} />}
      />
      {status === 'pending' && (
        <Button
          label={t('organisations.cancelRequest')}
          variant="outline"
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <Sheet title={orgName} onClose={() => setIsCancelling(false)}>
          <ConfirmPrompt
            text={t('organisations.cancelRequestText')}
            button={{ label: t('organisations.cancelRequest'), variant: 'danger' }}
            onConfirm={() => cancelRequest.mutateAsync(id)}
            onDone={() => setIsCancelling(false)}
          />
        </Sheet>
      )}
    </Card>
  );
}
