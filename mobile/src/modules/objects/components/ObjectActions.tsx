import { isStaff } from '@muster/domain/accounts/roles';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { isWhole } from '@muster/domain/objects/visibility';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { CheckSquareIcon, ShareNetworkIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { ChatTile } from '@/modules/chat/components/ChatTile';
import { RouteTile } from '@/modules/route/components/RouteTile';
import { ShareDrawer } from '@/modules/sharing/components/ShareDrawer';
import { useMayEdit } from '../hooks/useMayEdit';

export function ObjectActions({ object }: { object: MapObject }): ReactElement {
  const me = useMe();
  const mayEdit = useMayEdit(object);
  const [isSharing, setSharing] = useState(false);
  return (
    <ActionTiles>
      <RouteTile object={object} />
      <ChatTile object={object} />
      {isStaff(me) && (
        <ActionTile
          icon={CheckSquareIcon}
          label={t('objects.task')}
          onPress={() => router.push(`/tasks/new?objectId=${object.id}`)}
        />
      )}
      {mayEdit && (
        <ActionTile
          icon={ShareNetworkIcon}
          label={t('sharing.share')}
          onPress={() => setSharing(true)}
        />
      )}
      {isSharing && isWhole(object) && (
        <ShareDrawer object={object} onClose={() => setSharing(false)} />
      )}
    </ActionTiles>
  );
}
