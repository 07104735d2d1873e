import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing, tones, type Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Names a card that holds several controls, for screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps) {
  if (!onPress)
    return (
      <View role={label ? 'group' : undefined} aria-label={label} style={[styles.card, style]}>
        {children}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  value: string | number;
  label: string;
  onPress?(): void;
}

/** One figure with a coloured top edge. Two fit side by side in a wrapping `Row`. */
export function FigureCard({ icon, tone, value, label, onPress }: FigureCardProps) {
  return (
    <Card onPress={onPress} style={[styles.figure, { borderTopColor: tones[tone].accent }]}>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Text variant={String(value).length > 5 ? 'heading' : 'display'} style={styles.value}>
          {value}
        </Text>
      </Row>
      <Text variant="small" weight="medium" color={colors.textSecondary}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
  figure: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch', borderTopWidth: 3 },
  value: { flexShrink: 1 },
});
