import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useServices, useSessionState } from '../../hooks/useServices';
import { languageNames, languages, type Language } from '../../i18n';

/** Choosing a language applies it to the app at once. */
export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const currentLanguage = useSessionState(state => state.settings.language);

  function selectLanguage(language: Language): void {
    void session.updateSettings({ language });
    onClose();
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <View role="radiogroup">
        {languages.map(language => (
          <OptionRow
            key={language}
            title={languageNames[language]}
            isSelected={language === currentLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
