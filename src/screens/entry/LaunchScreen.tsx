import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { colors } from '../../theme';

/** Continues the native launch screen while stored state loads. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <BrandMark size={96} />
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
});
