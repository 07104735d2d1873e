import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PersonField } from '../../../components/PersonField';
import { ConfirmPrompt } from '../../../components/Prompts';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  useMemberDetail,
  useRemoveMember,
  useUpdateMember,
} from '../../../hooks/useAdministration';
import { useMembership } from '../../../hooks/useMembership';
import { colors } from '../../../theme';
import type { Schema } from '../../../types/api';
import { AssignmentForm } from '../AssignmentForm';

interface MemberFormProps {
  member: Schema<'MemberDetail'>;
  onDone(): void;
}

function EditForm({ member, onDone }: MemberFormProps) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const updateMember = useUpdateMember(member.id);
  return (
    <>
      <Text variant="small" color={colors.textSecondary} selectable>
        {member.contact}
      </Text>
      {member.headedUnitNames.length > 0 && (
        <Notice
          icon="account-tie-outline"
          text={t('members.headOf', { units: member.headedUnitNames.join(', ') })}
        />
      )}
      <AssignmentForm
        key={[member.unit.id, member.role, member.position].join()}
        draftName={`member:${orgId}:${member.id}`}
        member={member}
        button={{ label: t('common.save') }}
        doneText={t('common.saved')}
        onSubmit={updateMember.mutateAsync}
        onDone={onDone}
      />
    </>
  );
}

function RemovalForm({ member, onDone }: MemberFormProps) {
  const { t } = useTranslation();
  const removeMember = useRemoveMember(member.id);
  const [successor, setSuccessor] = useState<Schema<'Person'> | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSuccessorMissing = member.openDocumentCount > 0 && !successor;

  function validate(): boolean {
    setIsSubmitted(true);
    return !isSuccessorMissing;
  }

  return (
    <>
      <Text color={colors.textSecondary}>
        {t('members.removeText', { name: member.displayName })}
      </Text>
      {member.headedUnitNames.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          text={t('members.leavesHeadless', { units: member.headedUnitNames.join(', ') })}
        />
      )}
      {member.openDocumentCount > 0 && (
        <PersonField
          label={t('members.successor')}
          hint={t('members.openDocuments', { count: member.openDocumentCount })}
          error={isSubmitted && isSuccessorMissing ? t('errors.SUCCESSOR_REQUIRED') : undefined}
          value={successor}
          disabledIds={[member.id]}
          onChange={setSuccessor}
        />
      )}
      <ConfirmPrompt
        button={{ label: t('members.remove'), icon: 'account-remove-outline', variant: 'danger' }}
        doneText={t('members.removed')}
        validate={validate}
        onConfirm={() => removeMember.mutateAsync(successor?.id ?? null)}
        onDone={onDone}
      />
    </>
  );
}

export function MemberSheet({ person, onClose }: { person: Schema<'Person'>; onClose(): void }) {
  const { t } = useTranslation();
  const query = useMemberDetail(person.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const Form = isRemoving ? RemovalForm : EditForm;
  return (
    <Sheet
      title={isRemoving ? t('members.remove') : person.displayName}
      trailing={
        query.data &&
        !isRemoving && (
          <IconButton
            icon="account-remove-outline"
            variant="plain"
            label={t('members.remove')}
            onPress={() => setIsRemoving(true)}
          />
        )
      }
      onClose={onClose}
    >
      <QueryView query={query} skeletonCardCount={3}>
        {member => <Form member={member} onDone={onClose} />}
      </QueryView>
    </Sheet>
  );
}
