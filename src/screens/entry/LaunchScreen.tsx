import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { colors } from '../../theme';

/** Continues the native launch screen while stored state loads. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <BrandMark size={96} />
      <ActivityIndicator aria-hidden color={colors.onPrimary} style={styles.indicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  // Out of the flow, so that the mark stays where the native launch screen drew it.
  indicator: { position: 'absolute', bottom: '25%' },
});
