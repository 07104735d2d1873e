import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/QueryView';
import { RestoredDraftNotice } from '../../components/RestoredDraftNotice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { FormTextField } from '../../components/TextField';
import { useCreateGroup } from '../../hooks/useConversations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useMembership } from '../../hooks/useMembership';
import { useAccountServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import type { Schema } from '../../types/api';
import { MembersField } from './MembersField';

interface GroupValues {
  name: string;
  members: Schema<'Person'>[];
}

export function NewGroupScreen({ navigation }: RootScreenProps<'NewGroup'>) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const { userId } = useAccountServices();
  const creation = useCreateGroup();
  const draftForm = useDraftForm<GroupValues>(`newGroup:${orgId}`, { name: '', members: [] });
  const { control } = draftForm.form;
  const { field, fieldState } = useController({
    control,
    name: 'members',
    rules: { validate: members => members.length > 0 || t('chat.membersRequired') },
  });

  async function createGroup({ name, members }: GroupValues): Promise<void> {
    const { id } = await creation.mutateAsync({
      name,
      memberIds: members.map(member => member.id),
    });
    navigation.replace('Conversation', { conversationId: id });
  }

  return (
    <Screen
      title={t('chat.newGroup')}
      leading="close"
      footer={
        <SubmitButton draftForm={draftForm} label={t('chat.createGroup')} onSubmit={createGroup} />
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <FormTextField
          control={control}
          name="name"
          label={t('chat.groupName')}
          icon="account-group-outline"
          isRequired
        />
        <MembersField
          people={field.value}
          onChange={field.onChange}
          disabledIds={[userId]}
          error={fieldState.error?.message}
        />
      </ScrollBody>
    </Screen>
  );
}
