import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

interface StepProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  trailing?: ReactNode;
  /** Shown under the caption. */
  children?: ReactNode;
  isLast: boolean;
}

/** One step of a route, a chain or a timeline, joined by a line to the next. */
export function Step({ icon, tone, title, caption, trailing, children, isLast }: StepProps) {
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconTile name={icon} tone={tone} />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Row fill align="flex-start" style={!isLast && styles.spaced}>
        <Column fill>
          <Text variant="label">{title}</Text>
          {caption ? <Caption>{caption}</Caption> : null}
          {children}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
});
