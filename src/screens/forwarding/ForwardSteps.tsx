import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Step } from '../../components/Step';
import { Caption } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { routeLabelIcons } from './RuleStep';

type Forward = Schema<'Forward'>;

const MAXIMUM_HANDLER_NAMES = 3;

const statusTones: Record<Forward['status'], Tone> = {
  routing: 'warning',
  delivered: 'warning',
  done: 'success',
  returned: 'danger',
  cancelled: 'neutral',
};

function formatHandlerNames(handlers: Forward['handlers']): string {
  const names = handlers.slice(0, MAXIMUM_HANDLER_NAMES).map(handler => handler.displayName);
  const hiddenCount = handlers.length - names.length;
  return hiddenCount > 0 ? `${names.join(', ')} +${hiddenCount}` : names.join(', ');
}

/** The stored route of a forward, with the step that holds the document marked. */
export function ForwardSteps({ forward }: { forward: Forward }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const { sender, recipientName, routeSnapshot, stepIndex, status, handlers, sentAt } = forward;
  const handlerNames = formatHandlerNames(handlers);
  const steps: { icon: IconName; title: string; caption: string }[] = [
    ...routeSnapshot.map(({ label, unitName }) => ({
      icon: routeLabelIcons[label],
      title: t(`forwarding.labels.${label}`),
      caption: unitName,
    })),
    { icon: 'flag-checkered', title: recipientName, caption: t('forwarding.recipient') },
  ];

  return (
    <View>
      <Step
        icon="share-outline"
        tone="success"
        title={sender.displayName}
        caption={formatDateTime(sentAt)}
        isLast={false}
      />
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        if (index < stepIndex)
          return <Step key={index} {...step} icon="check" tone="success" isLast={isLast} />;
        if (index > stepIndex) return <Step key={index} {...step} tone="neutral" isLast={isLast} />;
        return (
          <Step
            key={index}
            {...step}
            tone={statusTones[status]}
            trailing={
              <Chip tone={statusTones[status]} label={t(`forwarding.statuses.${status}`)} />
            }
            isLast={isLast}
          >
            {handlers.length > 0 && handlerNames !== step.title && (
              <Caption weight="medium">{t('forwarding.heldBy', { names: handlerNames })}</Caption>
            )}
          </Step>
        );
      })}
    </View>
  );
}
