import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useStored } from '@/hooks/useStored';
import { freshnessStore } from '@/store/connection';
import { isUnsent } from '@/store/outbox/entry';
import { sessionStore } from '@/store/session';
import { formatAge } from '@/utils/formatTime';
import { Banner, type BannerShape } from '../ui/Banner';
import { CloudSlashIcon, LockIcon } from '../ui/icons';

interface Props {
  shape?: BannerShape;
  /** What being offline means on this screen, in place of the usual words. */
  offlineMessage?: string;
}

function OfflineBanner({ shape, offlineMessage }: Props): ReactElement {
  const syncedAt = useStored(freshnessStore, (state) => state.syncedAt);
  const count = useOutboxEntries().filter(isUnsent).length;
  const now = useNow();
  const sentences = [
    syncedAt
      ? t('connection.offlineSince', { age: formatAge(syncedAt, now) })
      : t('connection.offline'),
    count > 0 ? t('connection.willSend', { count }) : '',
  ];
  const message = offlineMessage ?? sentences.join(' ').trim();
  return <Banner shape={shape} tone="pending" icon={CloudSlashIcon} message={message} />;
}

/** Says so whenever what the screen shows may be out of date. */
export function ConnectionBanner({ shape = 'strip', offlineMessage }: Props): ReactElement | null {
  const isExpired = useStored(sessionStore, (state) => state.isExpired);
  const isOffline = useIsOffline();
  if (isExpired) {
    const action = { label: t('connection.signIn'), onPress: () => router.push('/sign-in') };
    return (
      <Banner
        shape={shape}
        tone="danger"
        icon={LockIcon}
        message={t('connection.expired')}
        action={action}
      />
    );
  }
  return isOffline ? <OfflineBanner shape={shape} offlineMessage={offlineMessage} /> : null;
}
