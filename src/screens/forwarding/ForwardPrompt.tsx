import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { SheetFooter } from '../../components/Sheet';
import { Step } from '../../components/Step';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { hasErrorCode } from '../../errors';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useForwardDocument, useForwardRoute } from '../../hooks/useForwards';
import { useMembership } from '../../hooks/useMembership';
import type { Schema } from '../../types/api';
import { DeputyChip } from '../appointments/ActingStatus';
import { RecipientField, type Recipient } from './RecipientField';
import { RuleStep } from './RuleStep';

type RouteSteps = Schema<'StaffedRouteStep'>[];

interface ForwardValues {
  recipient: Recipient | null;
  instruction: string;
}

function RoutePreview({ steps, recipient }: { steps: RouteSteps; recipient: Recipient | null }) {
  const { t } = useTranslation();
  const { unitName } = useMembership();
  return (
    <>
      <Text variant="label">
        {steps.length > 0 ? t('forwarding.routeIntro') : t('forwarding.directDelivery')}
      </Text>
      <View>
        <Step
          icon="account-outline"
          tone="success"
          title={t('forwarding.you')}
          caption={unitName ?? undefined}
          isLast={false}
        />
        {steps.map(step => (
          <RuleStep key={step.unitId} step={step} isLast={false} />
        ))}
        <Step
          icon="flag-checkered"
          tone="violet"
          title={recipient?.name ?? t('forwarding.recipient')}
          caption={
            recipient ? t(`forwarding.recipientHints.${recipient.type}`) : t('forwarding.notChosen')
          }
          isLast
        >
          {recipient && <DeputyChip principalId={recipient.id} />}
        </Step>
      </View>
    </>
  );
}

/** The content of the forward sheet. The route on screen is the one that the server must confirm. */
export function ForwardPrompt({ documentId, onDone }: { documentId: string; onDone(): void }) {
  const { t } = useTranslation();
  const routeQuery = useForwardRoute();
  const forwardDocument = useForwardDocument(documentId);
  const draftForm = useDraftForm<ForwardValues>(`forward:${documentId}`, {
    recipient: null,
    instruction: '',
  });
  const { control } = draftForm.form;
  const chosenRecipient = useWatch({ control, name: 'recipient' });
  const unstaffedStep = routeQuery.data?.find(step => !step.isStaffed);

  async function submitForward(
    { recipient, instruction }: ForwardValues,
    routeSnapshot: RouteSteps,
  ): Promise<void> {
    if (!recipient) return;
    try {
      await forwardDocument.mutateAsync({ recipient, instruction, routeSnapshot });
    } catch (error) {
      if (hasErrorCode(error, 'ROUTE_CHANGED')) await routeQuery.refetch();
      throw error;
    }
    onDone();
    showToast(t('documents.done.forward'));
  }

  return (
    <QueryView query={routeQuery} skeletonCardCount={3}>
      {steps => (
        <>
          <Controller
            control={control}
            name="recipient"
            rules={{ required: t('errors.FIELD_REQUIRED') }}
            render={({ field, fieldState }) => (
              <RecipientField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <RoutePreview steps={steps} recipient={chosenRecipient} />
          <FormTextField
            control={control}
            name="instruction"
            label={t('forwarding.instruction')}
            multiline
            style={styles.instruction}
          />
          <SheetFooter>
            {unstaffedStep && (
              <Hint text={t('errors.ROUTE_STEP_UNSTAFFED', { unitName: unstaffedStep.unitName })} />
            )}
            <SubmitButton
              draftForm={draftForm}
              icon="send"
              label={t('common.send')}
              disabled={unstaffedStep !== undefined}
              onSubmit={values => submitForward(values, steps)}
            />
          </SheetFooter>
        </>
      )}
    </QueryView>
  );
}

/** Starts at one line, which leaves room for the route on a small phone. */
const styles = StyleSheet.create({ instruction: { minHeight: 48 } });
