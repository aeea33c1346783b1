import { rollCallRecords, type RollCallAnswer } from '@muster/domain/incidents/rollCall';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { CloudSlashIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';
import type { Local } from '@/store/records';
import { TOUCH_SIZE } from '@/styles/theme';

/** Lies over every screen until an answer of "Need help" has reached the server. */
export function UnsentHelpBanner(): ReactElement | null {
  const rollCalls = useRecords(rollCallRecords);

  const answers: Local<RollCallAnswer>[] = rollCalls.flatMap((rollCall) => rollCall.answers);
  const isHelpUnsent = answers.some(
    ({ status, pendingLocal }) => status === 'help' && pendingLocal,
  );
  if (!isHelpUnsent) return null;
  return (
    <View style={styles.notSent}>
      <Banner
        shape="floating"
        tone="danger"
        icon={CloudSlashIcon}
        message={t('incidents.rollCall.notSent')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the header, and no obstacle to what lies under it.
  notSent: { width: '100%', maxWidth: 520, marginTop: TOUCH_SIZE, pointerEvents: 'none' },
});
