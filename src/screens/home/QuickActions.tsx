import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsRegistrar } from '../../hooks/useMembership';
import { colors, radii, spacing, tones, type Tone } from '../../theme';

interface QuickAction {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

function useQuickActions(): QuickAction[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const incomingLetter: QuickAction = {
    icon: 'tray-arrow-down',
    tone: 'info',
    label: t('home.registerIncoming'),
    onPress: () => navigate('NewDocument', { direction: 'incoming' }),
  };
  const commonActions: QuickAction[] = [
    {
      icon: 'file-plus-outline',
      tone: 'primary',
      label: t('documents.form.newTitle'),
      onPress: () => navigate('NewDocument', {}),
    },
    {
      icon: 'line-scan',
      tone: 'neutral',
      label: t('scan.title'),
      onPress: () => navigate('Scan', {}),
    },
    {
      icon: 'calendar-plus',
      tone: 'success',
      label: t('meetings.bookRoom'),
      onPress: () => navigate('NewMeeting', {}),
    },
    {
      icon: 'scale-balance',
      tone: 'violet',
      label: t('laws.ask.title'),
      onPress: () => navigate('LawAssistant'),
    },
  ];
  return useIsRegistrar() ? [incomingLetter, ...commonActions] : commonActions;
}

function QuickActionTile({
  icon,
  tone,
  label,
  onPress,
  flexBasis,
}: QuickAction & { flexBasis: DimensionValue }) {
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: tones[tone].text }]}
    >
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
  const actions = useQuickActions();
  // An even count takes two columns and an odd count three, so that no tile is alone on its row.
  const flexBasis = actions.length % 2 === 0 ? '40%' : '30%';
  return (
    <>
      <Heading>{t('home.quickActions')}</Heading>
      <Row wrap align="stretch">
        {actions.map(action => (
          <QuickActionTile key={action.label} {...action} flexBasis={flexBasis} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  circle: { padding: 9, borderRadius: radii.chip, backgroundColor: colors.overlay },
});
