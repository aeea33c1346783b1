import { carriesCalls } from '@muster/domain/calls/call';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { BroadcastIcon, CameraRotateIcon, PhoneCallIcon } from '@/components/ui/icons';
import { SelectField } from '@/components/ui/SelectField';
import { t } from '@/configs/translations';
import type { Facing } from '@/device/camera/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Dialling } from '@/modules/calls/activeCall';
import { Frame } from '@/modules/calls/components/Stage';
import { useDialled } from '@/modules/calls/line';
import { CameraFeed } from '@/modules/camera/components/CameraFeed';
import { CameraGate } from '@/modules/camera/components/CameraGate';
import { useChats } from '@/modules/chat/hooks/useChats';
import { spacing } from '@/styles/theme';

/** The step before going live: aim the camera and choose the group. Nothing is sent yet. */
export function Framing({ onGoLive }: { onGoLive: (dialling: Dialling) => void }): ReactElement {
  const groups = useChats().filter(carriesCalls);
  const isOffline = useIsOffline();
  const isInCall = useDialled() !== null;
  const [facing, setFacing] = useState<Facing>('back');
  const [groupId, setGroupId] = useState<string>();
  const [hasTried, setTried] = useState(false);
  const group = groups.find(({ id }) => id === groupId);

  function goLive(): void {
    setTried(true);
    if (group)
      onGoLive({ kind: 'broadcast', channelId: group.id, channelName: group.name, facing });
  }

  return (
    <CameraGate>
      <Frame style={styles.picture}>
        <CameraFeed facing={facing} />
        <View style={styles.flip}>
          <IconButton
            floating
            icon={CameraRotateIcon}
            label={t('calls.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </Frame>
      <SelectField
        label={t('broadcast.group')}
        placeholder={t('broadcast.chooseGroup')}
        error={hasTried && !group ? t('broadcast.groupNeeded') : undefined}
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        value={groupId}
        onChange={setGroupId}
      />
      {isInCall && (
        <Banner tone="pending" icon={PhoneCallIcon} message={t('calls.switchMessage')} />
      )}
      <Button
        icon={BroadcastIcon}
        label={t('broadcast.goLive')}
        disabled={isOffline || isInCall}
        onPress={goLive}
      />
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 280 },
  flip: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
