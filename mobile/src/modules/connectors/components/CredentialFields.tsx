import type { Credentials } from '@muster/domain/connectors/connector';
import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import type { ConnectorDraft } from '../connectorForm';

const BLANKS = {
  saved: undefined,
  none: null,
  token: { secret: '' },
  password: { secret: '', username: '' },
};
type Method = keyof typeof BLANKS;

// These belong to the feed, so the phone should neither correct them nor offer the user's own.
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

function methodOf(credentials: Credentials | null | undefined, hasSaved: boolean): Method {
  if (credentials) return credentials.username === undefined ? 'token' : 'password';
  return credentials === undefined && hasSaved ? 'saved' : 'none';
}

export function CredentialFields(props: ConnectorDraft & { hasSaved: boolean }): ReactElement {
  const { values, errors, change, hasSaved } = props;
  const { credentials } = values;
  const method = methodOf(credentials, hasSaved);
  const methods: Method[] = hasSaved
    ? ['saved', 'none', 'token', 'password']
    : ['none', 'token', 'password'];
  const enter = (part: Partial<Credentials>): void =>
    change({ credentials: { secret: '', ...credentials, ...part } });

  return (
    <>
      <Field label={t('connectors.signIn.label')}>
        <Chips
          options={methods.map((value) => ({ value, label: t(`connectors.signIn.${value}`) }))}
          chosen={[method]}
          onPress={(picked) => picked !== method && change({ credentials: BLANKS[picked] })}
        />
      </Field>
      {method === 'password' && (
        <TextField
          {...VERBATIM}
          label={t('connectors.signIn.username')}
          error={errors.credentials?.username?.message}
          value={credentials?.username}
          onChangeText={(username) => enter({ username })}
        />
      )}
      {credentials && (
        <TextField
          {...VERBATIM}
          secureTextEntry
          label={t(
            method === 'token' ? 'connectors.signIn.tokenField' : 'connectors.signIn.passwordField',
          )}
          hint={t('connectors.signIn.secretHint')}
          error={errors.credentials?.secret?.message}
          value={credentials.secret}
          onChangeText={(secret) => enter({ secret })}
        />
      )}
      {method === 'token' && (
        <TextField
          {...VERBATIM}
          label={t('connectors.signIn.header')}
          hint={t('connectors.signIn.headerHint')}
          error={errors.credentials?.header?.message}
          value={credentials?.header ?? ''}
          onChangeText={(header) => enter({ header: header.trim() || undefined })}
        />
      )}
    </>
  );
}
