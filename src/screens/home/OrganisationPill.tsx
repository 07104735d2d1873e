import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMembership } from '../../hooks/useMembership';
import { radii, spacing, tones } from '../../theme';

export function OrganisationPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgName } = useMembership();
  return (
    <Touchable
      aria-label={`${t('menu.switchOrganisation')}: ${orgName}`}
      hitSlop={spacing.md}
      onPress={() => navigation.navigate('Organisations')}
      style={styles.pill}
    >
      <Text
        variant="caption"
        weight="medium"
        color={tones.success.text}
        numberOfLines={1}
        style={styles.name}
      >
        {orgName}
      </Text>
      <Icon name="chevron-down" size={16} color={tones.success.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: tones.success.tint,
  },
  name: { flexShrink: 1 },
});
