import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Heading } from '../../components/Text';
import type { Schema } from '../../types/api';
import { ForwardSteps } from './ForwardSteps';

export function InstructionNotice({ forward }: { forward: Schema<'Forward'> }) {
  return (
    forward.instruction && (
      <Notice tone="primary" icon="format-quote-open" text={forward.instruction} />
    )
  );
}

/** A document's forwards. Only the first and those that wait for the user show until expanded. */
export function ForwardCards({ forwards }: { forwards: Schema<'Forward'>[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleForwards = forwards.filter(
    (forward, index) => isExpanded || index === 0 || forward.canHandle,
  );
  return (
    <>
      {visibleForwards.map(forward => (
        <Card key={forward.id}>
          <Heading>{t('forwarding.forwardedTo', { name: forward.recipientName })}</Heading>
          <InstructionNotice forward={forward} />
          <ForwardSteps forward={forward} />
        </Card>
      ))}
      {visibleForwards.length < forwards.length && (
        <Button
          variant="tinted"
          icon="chevron-down"
          label={t('forwarding.showAll', { total: forwards.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
