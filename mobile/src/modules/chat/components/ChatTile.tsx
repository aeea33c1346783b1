import { isStaff } from '@muster/domain/accounts/roles';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTile } from '@/components/ui/ActionTiles';
import { ChatCircleIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';

export function ChatTile({ object }: { object: MapObject }): ReactElement | null {
  if (!isStaff(useMe())) return null;
  return (
    <ActionTile
      icon={ChatCircleIcon}
      label={t('chat.title')}
      onPress={() => router.push(`/chat/start?objectId=${object.id}`)}
    />
  );
}
