import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/Choices';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { UnitPicker, type UnitChoice } from '../../../components/UnitPicker';
import type { Schema } from '../../../types/api';

type RouteStep = Schema<'RouteStep'>;

/** In the usual order of a route, which gives each new step its default label. */
const LABELS: Schema<'RouteLabel'>[] = ['office_assistant', 'ministry_secretariat', 'other'];

interface StepsFieldProps {
  steps: RouteStep[];
  error?: string;
  onChange(steps: RouteStep[]): void;
}

export function StepsField({ steps, error, onChange }: StepsFieldProps) {
  const { t } = useTranslation();
  const [isPickingUnit, setIsPickingUnit] = useState(false);
  const labelOptions = LABELS.map(value => ({ value, label: t(`forwarding.labels.${value}`) }));
  const unitIds = steps.map(step => step.unitId);

  function addStep({ id, name }: UnitChoice): void {
    setIsPickingUnit(false);
    if (!unitIds.includes(id))
      onChange([...steps, { unitId: id, unitName: name, label: LABELS[steps.length] ?? 'other' }]);
  }

  function moveStep(step: RouteStep, newIndex: number): void {
    const otherSteps = steps.filter(other => other !== step);
    onChange([...otherSteps.slice(0, newIndex), step, ...otherSteps.slice(newIndex)]);
  }

  return (
    <>
      {steps.map((step, index) => (
        <Card key={step.unitId} label={step.unitName}>
          <Row gap="xs">
            <Column fill>
              <Heading>{t('approvals.step', { number: index + 1, total: steps.length })}</Heading>
            </Column>
            <IconButton
              icon="arrow-up"
              label={t('routing.moveUp')}
              disabled={index === 0}
              onPress={() => moveStep(step, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('routing.moveDown')}
              disabled={index === steps.length - 1}
              onPress={() => moveStep(step, index + 1)}
            />
            <IconButton
              icon="close"
              label={t('routing.removeStep')}
              onPress={() => onChange(steps.filter(other => other !== step))}
            />
          </Row>
          <Text variant="label">{step.unitName}</Text>
          <SegmentedControl
            options={labelOptions}
            value={step.label}
            onChange={label =>
              onChange(steps.map(other => (other === step ? { ...step, label } : other)))
            }
          />
        </Card>
      ))}
      <Field error={error}>
        <Button
          variant="outline"
          icon="plus"
          label={t('routing.addStep')}
          onPress={() => setIsPickingUnit(true)}
        />
      </Field>
      {isPickingUnit && (
        <UnitPicker
          title={t('routing.addStep')}
          selectedIds={unitIds}
          onSelect={addStep}
          onClose={() => setIsPickingUnit(false)}
        />
      )}
    </>
  );
}
