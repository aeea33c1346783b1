import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CloudSlashIcon, PhoneCallIcon, VideoCameraSlashIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { spacing, useColors } from '@/styles/theme';

const ICONS = {
  offline: CloudSlashIcon,
  outOfService: VideoCameraSlashIcon,
  noSignal: VideoCameraSlashIcon,
  unplayable: VideoCameraSlashIcon,
  onAir: PhoneCallIcon,
};

export function NoPicture({ fault }: { fault: keyof typeof ICONS }): ReactElement {
  const Glyph = ICONS[fault];
  return (
    <View style={styles.notice}>
      <Glyph size={28} color={useColors().onColor} />
      <Text variant="label" color="onColor" centered>
        {t(`video.faults.${fault}.title`)}
      </Text>
      <Text variant="caption" color="onColor" centered style={styles.detail}>
        {t(`video.faults.${fault}.detail`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, padding: spacing.xs },
  detail: { opacity: 0.7 },
});
