import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet, SheetFooter } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useErrorText } from '../../hooks/useErrorText';
import { useServices, useSessionState } from '../../hooks/useServices';
import { languageNames } from '../../i18n';
import { normaliseServerUrl, splitServerUrl } from '../../services/api/serverUrl';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, tones } from '../../theme';
import { LanguageSheet } from '../settings/LanguageSheet';

function PreferencePill({
  icon,
  label,
  value,
  onPress,
}: {
  icon: IconName;
  label: string;
  value: string;
  onPress(): void;
}) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={16} color={tones.neutral.text} />
      <Text
        variant="small"
        weight="medium"
        color={tones.neutral.text}
        numberOfLines={1}
        style={styles.value}
      >
        {value}
      </Text>
    </Touchable>
  );
}

function ServerForm({ serverUrl, onSaved }: { serverUrl: string; onSaved(): void }) {
  const { t } = useTranslation();
  const { session, config } = useServices();
  const [text, setText] = useState(serverUrl);
  const [error, setError] = useState<unknown>(null);
  const errorText = useErrorText()(error);

  async function saveServerUrl(): Promise<void> {
    try {
      await session.updateSettings({ serverUrl: normaliseServerUrl(text, config.allowsPlainHttp) });
      onSaved();
    } catch (cause) {
      setError(cause);
    }
  }

  return (
    <>
      <TextField
        label={t('signIn.serverAddress')}
        hint={t('signIn.serverHint')}
        error={errorText}
        icon="server-network"
        placeholder="office.example.la"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveServerUrl}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SheetFooter>
        <Button label={t('common.save')} onPress={saveServerUrl} />
      </SheetFooter>
    </>
  );
}

/** The language and the server address, which can be changed before signing in. */
export function SignInPreferences() {
  const { t } = useTranslation();
  const { language, serverUrl } = useSessionState(state => state.settings);
  const [openSheet, setOpenSheet] = useState<'language' | 'server' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Row justify="center">
      <PreferencePill
        icon="translate"
        label={t('settings.language')}
        value={languageNames[language]}
        onPress={() => setOpenSheet('language')}
      />
      <PreferencePill
        icon="server-network"
        label={t('signIn.server')}
        value={splitServerUrl(serverUrl)?.host ?? t('common.choose')}
        onPress={() => setOpenSheet('server')}
      />
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'server' && (
        <Sheet title={t('signIn.server')} onClose={closeSheet}>
          <ServerForm serverUrl={serverUrl} onSaved={closeSheet} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flexShrink: 1 },
});
