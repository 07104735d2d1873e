import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/OnlineButton';
import { TextField } from '../../components/TextField';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useErrorText } from '../../hooks/useErrorText';
import { useSessionState } from '../../hooks/useServices';

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  onSaved?(): void;
  /** Shown between the name and the button. */
  children?: ReactNode;
}

export function NameForm({ initialName, submitLabel, onSaved, children }: NameFormProps) {
  const { t } = useTranslation();
  const language = useSessionState(state => state.settings.language);
  const [displayName, setDisplayName] = useState(initialName);
  const updateProfile = useUpdateProfile();
  const errorText = useErrorText()(updateProfile.error);

  return (
    <>
      <TextField
        label={t('settings.fullName')}
        icon="account-outline"
        value={displayName}
        onChangeText={setDisplayName}
        error={errorText}
        autoComplete="name"
        autoCapitalize="words"
      />
      {children}
      <OnlineButton
        label={submitLabel}
        isLoading={updateProfile.isPending}
        onPress={() => updateProfile.mutate({ displayName, language }, { onSuccess: onSaved })}
      />
    </>
  );
}
