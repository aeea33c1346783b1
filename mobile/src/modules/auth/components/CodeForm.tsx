import { SIGN_IN_CODE_LENGTH } from '@muster/domain/accounts/signIn';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { currentLanguage, t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { CallFailure, describeFailure } from '@/services/failure';
import { fonts } from '@/styles/theme';
import { DeleteAccountButton } from './DeleteAccountButton';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: Props): ReactElement {
  const { api, account } = useServices();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const showingErrors = {
    onMutate: () => setError(undefined),
    onError: (failure: Error) => setError(describeFailure(failure)),
  };
  const signIn = useMutation({
    ...showingErrors,
    mutationFn: (digits: string) => account.signIn(email, digits),
  });
  const resend = useMutation({
    ...showingErrors,
    mutationFn: () => api.post('/auth/request', { email, language: currentLanguage() }),
    onSuccess: () => setCode(''),
  });
  const isDeactivated =
    signIn.error instanceof CallFailure && signIn.error.problem?.code === 'deactivated';

  // A pasted code may bring spaces or the words around it.
  function enter(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) signIn.mutate(digits);
  }

  return (
    <>
      <Group gap="xs">
        <Text variant="display" role="heading" centered>
          {t('auth.checkEmail')}
        </Text>
        <Text color="muted" centered>
          {t('auth.codeSentTo')}
        </Text>
        <Text variant="button" centered>
          {email}
        </Text>
      </Group>
      <TextField
        label={t('auth.code')}
        value={code}
        onChangeText={enter}
        error={error}
        hint={t(resend.isSuccess ? 'auth.resent' : 'auth.codeLasts')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        rounded
        label={t('auth.signIn')}
        busy={signIn.isPending}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => signIn.mutate(code)}
      />
      {isDeactivated && code === signIn.variables && (
        <DeleteAccountButton email={email} code={code} onDeleted={onChangeEmail} />
      )}
      <View style={styles.links}>
        <Button variant="plain" label={t('auth.changeEmail')} onPress={onChangeEmail} />
        <Button
          variant="plain"
          label={t('auth.resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fonts.semibold,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
