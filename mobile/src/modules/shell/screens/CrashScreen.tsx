import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { WarningCircleIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { themed } from '@/styles/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  useEffect(() => device.reportError(error), [device, error]);

  return (
    <View style={styles.screen}>
      <Empty
        icon={WarningCircleIcon}
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
}));
