import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Heading } from './Text';

interface PeriodStepperProps {
  title: string;
  /** Disables the step forward. */
  isLatest: boolean;
  onStep(direction: -1 | 1): void;
}

/** The name of a month or a year, with buttons for the previous and the next one. */
export function PeriodStepper({ title, isLatest, onStep }: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Column fill>
        <Heading>{title}</Heading>
      </Column>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('attendance.earlier')}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('attendance.later')}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
