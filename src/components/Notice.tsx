import { StyleSheet } from 'react-native';
import { useErrorText } from '../hooks/useErrorText';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted sentence inside a screen or a sheet. */
export function Notice({ text, tone = 'info', icon = 'information-outline' }: NoticeProps) {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={20} color={tones[tone].text} />
      <Text variant="small" weight="medium" color={tones[tone].text} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

/** Shows the sentence for `error`, or nothing if there is none. */
export function ErrorNotice({ error }: { error: unknown }) {
  const text = useErrorText()(error);
  return text ? <Notice text={text} tone="danger" icon="alert-circle-outline" /> : null;
}

/** Says why the button next to it is disabled. */
export function Hint({ text }: { text: string }) {
  return (
    <Row gap="xs" justify="center">
      <Icon name="information-outline" size={16} color={colors.textSecondary} />
      <Text variant="small" color={colors.textSecondary} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  text: { flexShrink: 1 },
});
