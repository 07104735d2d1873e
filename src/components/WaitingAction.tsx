import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinCaption } from '../i18n/formats';
import type { ActionType } from '../services/queue/actions';
import { radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Takes the place of an action's buttons while that action is in the queue. */
export function WaitingAction({ type }: { type: ActionType }) {
  const { t } = useTranslation();
  return (
    <Row role="status" justify="center" style={styles.box}>
      <Icon name="progress-upload" size={20} color={tones.warning.text} />
      <Text variant="label" color={tones.warning.text} style={styles.text}>
        {joinCaption(t(`queue.actions.${type}`), t('queue.waiting'))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.warning.tint,
  },
  text: { flexShrink: 1 },
});
