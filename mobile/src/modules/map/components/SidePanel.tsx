import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { XIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { FLOATING_SHADOW, spacing, themed } from '@/styles/theme';
import { PANEL_WIDTH } from '../hooks/useHomeLayout';
import { useSelect } from '../hooks/useSelection';

/** Takes the sheet's place on a wide screen. */
export function SidePanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const select = useSelect();
  return (
    <View style={[styles.panel, { width: left + PANEL_WIDTH, paddingTop: top, paddingLeft: left }]}>
      <View style={styles.close}>
        <IconButton
          icon={XIcon}
          color="muted"
          label={t('common.close')}
          onPress={() => select(null)}
        />
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  close: { alignSelf: 'flex-end', marginRight: spacing.xs },
  content: { paddingBottom: spacing.lg },
}));
