import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { QueryList } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { UnitPicker, type UnitChoice } from '../../../components/UnitPicker';
import { useRoutingRules } from '../../../hooks/useAdministration';
import type { RootScreenProps } from '../../../navigation/routes';
import { colors } from '../../../theme';
import { RuleStep } from '../../forwarding/RuleStep';

export function RoutingRulesScreen({ navigation }: RootScreenProps<'RoutingRules'>) {
  const { t } = useTranslation();
  const query = useRoutingRules();
  const [isPickingUnit, setIsPickingUnit] = useState(false);
  const rules = query.data?.map(rule => ({
    id: rule.fromUnitId,
    name: rule.fromUnitName,
    steps: rule.steps,
  }));
  const addButton = {
    icon: 'plus',
    label: t('routing.add'),
    onPress: () => setIsPickingUnit(true),
  } as const;

  function openRule({ id, name }: UnitChoice): void {
    setIsPickingUnit(false);
    const steps = rules?.find(rule => rule.id === id)?.steps ?? [];
    navigation.navigate('RoutingRule', { rule: { fromUnitId: id, fromUnitName: name, steps } });
  }

  return (
    <Screen title={t('routing.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryList
        query={{ data: rules, error: query.error, refetch: query.refetch }}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState icon="routes" title={t('routing.emptyTitle')} text={t('routing.emptyText')}>
            <Button {...addButton} />
          </EmptyState>
        }
        renderItem={rule => (
          <Card onPress={() => openRule(rule)}>
            <Row>
              <Text variant="heading" color={colors.primary} style={styles.title}>
                {rule.name}
              </Text>
              <Icon name="pencil-outline" size={20} color={colors.textSecondary} />
            </Row>
            <View>
              {rule.steps.map((step, index) => (
                <RuleStep key={step.unitId} step={step} isLast={index === rule.steps.length - 1} />
              ))}
            </View>
          </Card>
        )}
      />
      {Boolean(rules?.length) && <FloatingButton {...addButton} />}
      {isPickingUnit && (
        <UnitPicker
          title={t('routing.fromUnit')}
          selectedIds={[]}
          onSelect={openRule}
          onClose={() => setIsPickingUnit(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  title: { flex: 1 },
});
