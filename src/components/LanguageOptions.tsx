import { View } from 'react-native';
import { useServices, useSessionState } from '../hooks/useServices';
import { languageNames, languages, type Language } from '../i18n';
import { OptionRow } from './ListRow';

/** Choosing a language applies it to the app at once. */
export function LanguageOptions({ onSelect }: { onSelect?(language: Language): void }) {
  const { session } = useServices();
  const currentLanguage = useSessionState(state => state.settings.language);

  function selectLanguage(language: Language): void {
    void session.updateSettings({ language });
    onSelect?.(language);
  }

  return (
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
  );
}
