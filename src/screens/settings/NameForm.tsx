import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/Notice';
import { OnlineButton } from '../../components/OnlineButton';
import { SheetFooter } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useFieldError } from '../../hooks/useErrorText';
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
  const { fieldText, otherError } = useFieldError(updateProfile.error);

  return (
    <>
      <TextField
        label={t('settings.fullName')}
        icon="account-outline"
        value={displayName}
        onChangeText={setDisplayName}
        error={fieldText}
        autoComplete="name"
        autoCapitalize="words"
      />
      {children}
      <SheetFooter>
        <ErrorNotice error={otherError} />
        <OnlineButton
          label={submitLabel}
          isLoading={updateProfile.isPending}
          onPress={() => updateProfile.mutate({ displayName, language }, { onSuccess: onSaved })}
        />
      </SheetFooter>
    </>
  );
}
