import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { useServices, useSessionState } from '../../hooks/useServices';
import { languageNames } from '../../i18n';
import { LanguageSheet } from '../settings/LanguageSheet';
import { NameForm } from '../settings/NameForm';
import { EntryLayout } from './EntryLayout';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const language = useSessionState(state => state.settings.language);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <EntryLayout
      title={t('settings.setupTitle')}
      subtitle={t('settings.setupSubtitle')}
      footer={
        <Button
          label={t('menu.signOut')}
          variant="plain"
          onPress={() => session.signOut('requested')}
        />
      }
    >
      <NameForm initialName="" submitLabel={t('common.continue')}>
        <SelectField
          icon="translate"
          label={t('settings.language')}
          value={languageNames[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </NameForm>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </EntryLayout>
  );
}
