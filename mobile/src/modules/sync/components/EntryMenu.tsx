import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuDrawer } from '@/components/layouts/MenuDrawer';
import { ArrowClockwiseIcon, CopyIcon, PencilSimpleIcon, TrashIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import type { OutboxEntry } from '@/store/outbox/entry';

export function EntryMenu({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose: () => void;
}): ReactElement {
  const { outbox } = useServices();
  const confirm = useConfirm();
  const { id, label, text = '', formRoute, state, mayHaveArrived } = entry;

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast(t('sync.copied'));
  }

  async function discard(): Promise<void> {
    const mayBeSaved = mayHaveArrived && state === 'waiting';
    const isConfirmed = await confirm({
      title: t('sync.discardTitle', { label }),
      message: mayBeSaved ? t('sync.discardMaybeSent') : t('sync.discardMessage'),
      action: t('common.discard'),
    });
    if (isConfirmed) await outbox.remove([id]);
  }

  return (
    <MenuDrawer
      title={label}
      onClose={onClose}
      items={[
        state === 'refused' &&
          formRoute !== undefined && {
            icon: PencilSimpleIcon,
            label: t('common.edit'),
            onPress: () => router.push(formRoute),
          },
        state !== 'waiting' && {
          icon: ArrowClockwiseIcon,
          label: t('common.tryAgain'),
          onPress: () => outbox.retry(id),
        },
        text !== '' && {
          icon: CopyIcon,
          label: t('sync.copyText'),
          detail: text,
          onPress: copyText,
        },
        { icon: TrashIcon, label: t('common.discard'), destructive: true, onPress: discard },
      ]}
    />
  );
}
