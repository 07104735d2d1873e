import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Step } from '../../components/Step';
import { Caption, Heading } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { tones, type Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { DeputyChip } from '../appointments/ActingStatus';

type Decision = Schema<'ApprovalStep'>['decision'];

const decisionAppearances: Record<Decision, { icon: IconName; tone: Tone }> = {
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  pending: { icon: 'timer-sand', tone: 'warning' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
  upcoming: { icon: 'account-tie-outline', tone: 'primary' },
};

export function DecisionChip({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  return (
    decision !== 'upcoming' && (
      <Chip
        tone={decisionAppearances[decision].tone}
        label={t(`approvals.decisions.${decision}`)}
      />
    )
  );
}

export function ApprovalSteps({ steps }: { steps: Schema<'ApprovalStep'>[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  return (
    <View>
      {steps.map(({ approver, actingFor, unitName, decision, decidedAt }, index) => (
        <Step
          key={index}
          {...decisionAppearances[decision]}
          title={approver?.displayName ?? t('approvals.noApprover')}
          caption={unitName}
          trailing={<DecisionChip decision={decision} />}
          isLast={index === steps.length - 1}
        >
          {decidedAt && <Caption>{formatDateTime(decidedAt)}</Caption>}
          {approver && !decidedAt && <DeputyChip principalId={approver.id} />}
          {actingFor && (
            <Caption color={tones.violet.text}>
              {t('approvals.actingFor', { name: actingFor.displayName })}
            </Caption>
          )}
        </Step>
      ))}
    </View>
  );
}

export function ApprovalStepsCard({ steps }: { steps: Schema<'ApprovalStep'>[] }) {
  const { t } = useTranslation();
  if (steps.length === 0) return null;
  return (
    <Card>
      <Heading>{t('approvals.chainTitle')}</Heading>
      <ApprovalSteps steps={steps} />
    </Card>
  );
}
