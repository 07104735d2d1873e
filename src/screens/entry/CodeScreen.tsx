import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { hasErrorCode } from '../../errors';
import { useErrorText } from '../../hooks/useErrorText';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import type { SignInScreenProps } from '../../navigation/routes';
import { textVariants } from '../../theme';
import { EntryLayout } from './EntryLayout';

const CODE_LENGTH = 6;

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { requestId, recipient } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const errorText = useErrorText()(verifyCode.error);

  function changeCode(text: string): void {
    const typedCode = text.replace(/\s/g, '').slice(0, CODE_LENGTH);
    if (typedCode === code) return;
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH) verifyCode.mutate({ id: requestId, code: typedCode });
  }

  function resendCode(): void {
    requestCode.mutate(recipient, {
      onSuccess({ id }) {
        navigation.setParams({ requestId: id });
        setCode('');
        verifyCode.reset();
        showToast(t('signIn.codeResent'));
      },
    });
  }

  return (
    <EntryLayout
      title={t('signIn.codeTitle')}
      subtitle={t('signIn.codeSentTo', {
        address: 'phone' in recipient ? recipient.phone : recipient.email,
      })}
      footer={
        <Button
          label={t('signIn.changeAddress')}
          variant="plain"
          icon="arrow-left"
          onPress={navigation.goBack}
        />
      }
    >
      <TextField
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        error={errorText}
        value={code}
        onChangeText={changeCode}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label={
          hasErrorCode(verifyCode.error, 'UNREACHABLE')
            ? t('common.tryAgain')
            : t('common.continue')
        }
        disabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => verifyCode.mutate({ id: requestId, code })}
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        label={t('signIn.resendCode')}
        variant="plain"
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </EntryLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 58,
    fontSize: textVariants.display.fontSize,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
