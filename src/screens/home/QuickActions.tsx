import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsRegistrar } from '../../hooks/useMembership';
import { colors, radii, spacing, tones, type Tone } from '../../theme';

function QuickAction({
  icon,
  tone,
  label,
  onPress,
}: {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}) {
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: tones[tone].text }]}>
      <View style={styles.circle}>
        <Icon name={icon} color={colors.onPrimary} />
      </View>
      <Text variant="small" weight="medium" color={colors.onPrimary} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRegistrar = useIsRegistrar();
  return (
    <>
      <Heading>{t('home.quickActions')}</Heading>
      <Row wrap align="stretch">
        {isRegistrar && (
          <QuickAction
            icon="tray-arrow-down"
            tone="info"
            label={t('home.registerIncoming')}
            onPress={() => navigation.navigate('NewDocument', { direction: 'incoming' })}
          />
        )}
        <QuickAction
          icon="file-plus-outline"
          tone="primary"
          label={t('documents.form.newTitle')}
          onPress={() => navigation.navigate('NewDocument', {})}
        />
        <QuickAction
          icon="line-scan"
          tone="warning"
          label={t('scan.title')}
          onPress={() => navigation.navigate('Scan', {})}
        />
        <QuickAction
          icon="calendar-plus"
          tone="success"
          label={t('meetings.bookRoom')}
          onPress={() => navigation.navigate('NewMeeting', {})}
        />
        <QuickAction
          icon="scale-balance"
          tone="violet"
          label={t('laws.ask.title')}
          onPress={() => navigation.navigate('LawAssistant')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  circle: { padding: 9, borderRadius: radii.chip, backgroundColor: colors.overlay },
});
