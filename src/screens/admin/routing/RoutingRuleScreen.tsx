import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ConfirmPrompt } from '../../../components/Prompts';
import { ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { SubmitButton } from '../../../components/SubmitButton';
import { showToast } from '../../../components/Toast';
import { useDeleteRoutingRule, useSaveRoutingRule } from '../../../hooks/useAdministration';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { StepsField } from './StepsField';

interface RuleValues {
  steps: Schema<'RouteStep'>[];
}

/** Edits the rule of one unit. A rule without steps has not been saved yet. */
export function RoutingRuleScreen({ navigation, route }: RootScreenProps<'RoutingRule'>) {
  const { t } = useTranslation();
  const { fromUnitId, fromUnitName, steps: savedSteps } = route.params.rule;
  const draftForm = useDraftForm<RuleValues>(`routingRule:${fromUnitId}`, { steps: savedSteps });
  const saveRule = useSaveRoutingRule();
  const deleteRule = useDeleteRoutingRule(fromUnitId);
  const [isDeleting, setIsDeleting] = useState(false);

  async function submitRule({ steps }: RuleValues): Promise<void> {
    await saveRule.mutateAsync({ fromUnitId, steps });
    navigation.goBack();
    showToast(t('common.saved'));
  }

  function finishDeletion(): void {
    setIsDeleting(false);
    draftForm.startOver();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('routing.ruleTitle')}
      subtitle={fromUnitName}
      leading="close"
      trailing={
        savedSteps.length > 0 && (
          <IconButton
            icon="delete-outline"
            label={t('routing.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={<SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={submitRule} />}
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <Notice text={t('routing.intro')} />
        <Controller
          control={draftForm.form.control}
          name="steps"
          rules={{ required: t('routing.stepRequired') }}
          render={({ field, fieldState }) => (
            <StepsField
              steps={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollBody>
      {isDeleting && (
        <Sheet title={t('routing.delete')} onClose={() => setIsDeleting(false)}>
          <ConfirmPrompt
            text={t('routing.deleteText')}
            button={{ label: t('routing.delete'), icon: 'delete-outline', variant: 'danger' }}
            doneText={t('routing.deleted')}
            onConfirm={deleteRule.mutateAsync}
            onDone={finishDeletion}
          />
        </Sheet>
      )}
    </Screen>
  );
}
