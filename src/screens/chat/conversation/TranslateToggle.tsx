import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SwitchRow } from '../../../components/ListRow';
import { useIsOnline } from '../../../hooks/useServices';
import type { Language } from '../../../i18n';
import { colors, spacing } from '../../../theme';

interface TranslateToggleProps {
  isOn: boolean;
  isConfigured: boolean;
  onChange(isOn: boolean): void;
}

export function TranslateToggle({ isOn, isConfigured, onChange }: TranslateToggleProps) {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const isDisabled = !isConfigured || !isOnline;

  function getCaption(): string | undefined {
    if (!isConfigured) return t('errors.TRANSLATION_NOT_CONFIGURED');
    if (!isOnline) return t('common.needsConnection');
    return isOn ? t('chat.machineTranslation') : undefined;
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        leading={
          <Icon name="translate" color={isDisabled ? colors.textSecondary : colors.primary} />
        }
        title={t('chat.translateTo', {
          language: t(`chat.languages.${i18n.language as Language}`),
        })}
        caption={getCaption()}
        value={isOn}
        onChange={onChange}
        disabled={isDisabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.md, marginVertical: spacing.sm, paddingVertical: 0 },
});
