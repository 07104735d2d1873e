import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { LanguageOptions } from '../../components/LanguageOptions';
import { useServices } from '../../hooks/useServices';
import { NameForm } from '../settings/NameForm';
import { EntryLayout } from './EntryLayout';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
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
        <Field label={t('settings.language')}>
          <Card>
            <LanguageOptions />
          </Card>
        </Field>
      </NameForm>
    </EntryLayout>
  );
}
