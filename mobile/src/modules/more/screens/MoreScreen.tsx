import { isStaff } from '@muster/domain/accounts/roles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { AdminRow } from '@/modules/admin/components/AdminRow';
import { BoardsTile } from '@/modules/boards/components/BoardsTile';
import { BroadcastTile } from '@/modules/broadcast/components/BroadcastTile';
import { PublicChatRow } from '@/modules/chat/components/PublicChatRow';
import { PublicAlertTile } from '@/modules/publicAlerts/components/PublicAlertTile';
import { ReportsRow } from '@/modules/reports/components/ReportsRow';
import { SettingsRow } from '@/modules/settings/components/SettingsRow';
import { SyncRow } from '@/modules/sync/components/SyncRow';
import { VideoWallTile } from '@/modules/video/components/VideoWallTile';
import { WarningsRow } from '@/modules/warnings/components/WarningsRow';
import { spacing } from '@/styles/theme';
import { WhoAmI } from '../components/WhoAmI';

export function MoreScreen(): ReactElement {
  const me = useMe();
  return (
    <Screen title={t('shell.tabs.more')} kind="tab" body="rows">
      <WhoAmI />
      {isStaff(me) && (
        <View style={styles.tiles}>
          <BoardsTile />
          <VideoWallTile />
          <BroadcastTile />
          <PublicAlertTile />
        </View>
      )}
      <ReportsRow />
      <PublicChatRow />
      <AdminRow />
      <SyncRow />
      <WarningsRow />
      <SettingsRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
