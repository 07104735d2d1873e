import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/Choices';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { hasErrorCode } from '../../errors';
import { useFieldError } from '../../hooks/useErrorText';
import { useSessionState } from '../../hooks/useServices';
import { useCapabilities, useRequestCode } from '../../hooks/useSignIn';
import type { SignInScreenProps } from '../../navigation/routes';
import { colors } from '../../theme';
import { EntryLayout } from './EntryLayout';
import { SignInPreferences } from './SignInPreferences';

type Channel = 'phone' | 'email';

const channelInputs = {
  phone: {
    icon: 'phone-outline',
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
    placeholder: '020 5555 0123',
  },
  email: {
    icon: 'email-outline',
    keyboardType: 'email-address',
    autoComplete: 'email',
    placeholder: 'name@example.la',
  },
} as const;

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const signOutReason = useSessionState(state => state.signOutReason);
  const hasServer = useSessionState(state => state.settings.serverUrl !== '');
  const canSendSms = useCapabilities().data?.canSendSms ?? true;
  const requestCode = useRequestCode();
  const [chosenChannel, setChosenChannel] = useState<Channel>('phone');
  const [addresses, setAddresses] = useState({ phone: '', email: '' });
  const channel = canSendSms ? chosenChannel : 'email';
  const { fieldText, otherError } = useFieldError(requestCode.error);

  function sendCode(): void {
    if (!hasServer || requestCode.isPending) return;
    const recipient = channel === 'phone' ? { phone: addresses.phone } : { email: addresses.email };
    requestCode.mutate(recipient, {
      onSuccess: ({ id }) => navigation.navigate('Code', { requestId: id, recipient }),
    });
  }

  function changeChannel(value: Channel): void {
    setChosenChannel(value);
    requestCode.reset();
  }

  return (
    <EntryLayout
      title="Champa Office"
      subtitle={t('signIn.tagline')}
      footer={<SignInPreferences />}
    >
      {signOutReason && signOutReason !== 'requested' && (
        <Notice tone="warning" text={t(`signIn.reasons.${signOutReason}`)} />
      )}
      {!hasServer && <Notice text={t('signIn.serverMissing')} />}
      {canSendSms && (
        <SegmentedControl<Channel>
          options={[
            { value: 'phone', label: t('signIn.phone') },
            { value: 'email', label: t('signIn.email') },
          ]}
          value={channel}
          onChange={changeChannel}
        />
      )}
      <TextField
        key={channel}
        {...channelInputs[channel]}
        label={t(`signIn.addressLabels.${channel}`)}
        value={addresses[channel]}
        onChangeText={text => setAddresses({ ...addresses, [channel]: text })}
        onSubmitEditing={sendCode}
        error={fieldText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <ErrorNotice error={otherError} />
      <Button
        label={
          hasErrorCode(requestCode.error, 'UNREACHABLE')
            ? t('common.tryAgain')
            : t('signIn.sendCode')
        }
        disabled={!hasServer}
        isLoading={requestCode.isPending}
        onPress={sendCode}
      />
      <Text variant="small" color={colors.textSecondary} align="center">
        {t('signIn.explanation')}
      </Text>
    </EntryLayout>
  );
}
