import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { Screen } from '@/components/layouts/Screen';
import { t } from '@/configs/translations';
import { IsDarkContext, radius, spacing, themed } from '@/styles/theme';

/** A screen for live video, which is dark in both themes. */
export function Stage({ children, ...screen }: ComponentProps<typeof Screen>): ReactElement {
  const styles = useStyles();
  return (
    <IsDarkContext value>
      {useIsFocused() && <StatusBar style="light" />}
      <Screen
        body="fixed"
        banner={<ConnectionBanner offlineMessage={t('calls.offlineStage')} />}
        {...screen}
      >
        <View style={styles.stage}>{children}</View>
      </Screen>
    </IsDarkContext>
  );
}

/** Holds one picture, or what stands in for it. */
export function Frame({ style, ...view }: ViewProps): ReactElement {
  return <View style={[useStyles().frame, style]} {...view} />;
}

export function StageRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themed((colors) => ({
  stage: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
}));
