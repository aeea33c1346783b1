import { accountRecords, type ProfileChange, type User } from '@muster/domain/accounts/user';
import { t } from '@/configs/translations';
import type { OutboxEntry } from '@/store/outbox/entry';
import { effect, type Write } from '@/store/outbox/write';
import type { Services } from './services';

export function withUnsentChanges(user: User, entries: OutboxEntry[]): User {
  const changes = entries
    .filter(({ state }) => state !== 'refused')
    .flatMap(({ effects }) => effects)
    .flatMap((each) =>
      each.kind === accountRecords.name && each.action === 'change' ? each.fields : [],
    );
  return Object.assign({}, user, ...changes);
}

/** What `useMe` gives a screen, for code outside one. */
export function currentUser({ account, outbox }: Services): User | null {
  return account.user && withUnsentChanges(account.user, outbox.entries);
}

export function changeProfile(user: User, change: ProfileChange): Write {
  return {
    label: t('common.changeSettings'),
    subjectId: user.id,
    request: { via: 'http', method: 'PATCH', path: '/me', body: change },
    effects: [effect.change(accountRecords, user.id, change)],
  };
}
