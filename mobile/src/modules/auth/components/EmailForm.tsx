import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@muster/domain/accounts/signIn';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { BoundTextField } from '@/components/ui/TextField';
import { currentLanguage, t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { describeFailure } from '@/services/failure';
import { sessionStore } from '@/store/session';
import { spacing } from '@/styles/theme';
import { goBack } from '@/utils/goBack';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function EmailForm({ email, onSent }: Props): ReactElement {
  const { api } = useServices();
  const expiredUser = useStored(sessionStore, ({ user }) => user);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: email || (expiredUser?.email ?? '') },
  });

  const submit = handleSubmit(async (request) => {
    try {
      await api.post('/auth/request', { ...request, language: currentLanguage() });
      onSent(request.email);
    } catch (error) {
      setError('email', { message: describeFailure(error) });
    }
  });

  return (
    <>
      <View style={styles.brand}>
        <Text variant="brand" color="action" role="heading" centered>
          {t('auth.name')}
        </Text>
        <Text color="muted" centered>
          {t('auth.tagline')}
        </Text>
      </View>
      <BoundTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button rounded label={t('auth.emailMe')} busy={formState.isSubmitting} onPress={submit} />
      {expiredUser && <Button variant="plain" label={t('auth.backToMap')} onPress={goBack} />}
      <Text variant="detail" color="muted" centered>
        {t('auth.emergency')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: spacing.lg },
});
