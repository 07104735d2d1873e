import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Step } from '../../components/Step';
import { Caption } from '../../components/Text';
import { tones } from '../../theme';
import type { Schema } from '../../types/api';

export const routeLabelIcons: Record<Schema<'RouteLabel'>, IconName> = {
  office_assistant: 'briefcase-outline',
  ministry_secretariat: 'bank-outline',
  other: 'office-building-outline',
};

/** One step of a routing rule, with a warning if nobody there can handle a document. */
export function RuleStep({ step, isLast }: { step: Schema<'StaffedRouteStep'>; isLast: boolean }) {
  const { t } = useTranslation();
  return (
    <Step
      icon={routeLabelIcons[step.label]}
      tone={step.isStaffed ? 'primary' : 'danger'}
      title={t(`forwarding.labels.${step.label}`)}
      caption={step.unitName}
      isLast={isLast}
    >
      {!step.isStaffed && (
        <Caption weight="medium" color={tones.danger.text}>
          {t('forwarding.unstaffed')}
        </Caption>
      )}
    </Step>
  );
}
