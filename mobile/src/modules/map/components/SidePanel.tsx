import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { XIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { IncidentsPanel } from '@/modules/incidents/components/IncidentsPanel';
import { FLOATING_SHADOW, spacing, themed } from '@/styles/theme';
import { PANEL_WIDTH, useHomeLayout } from '../hooks/useHomeLayout';
import { useSelect } from '../hooks/useSelection';
import type { Selection } from '../stores';
import { SelectionDetail } from './SelectionDetail';

function Selected({ selection }: { selection: Selection }): ReactElement {
  const styles = useStyles();
  const select = useSelect();
  return (
    <>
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
        <SelectionDetail selection={selection} />
      </KeyboardAwareScrollView>
    </>
  );
}

/** Takes the sheet's place on a wide screen. */
export function SidePanel({ selection }: { selection: Selection | null }): ReactElement | null {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const { keepsPanel } = useHomeLayout();
  if (!selection && !keepsPanel) return null;

  const safeArea = { width: left + PANEL_WIDTH, paddingTop: top, paddingLeft: left };
  return (
    <View style={[styles.panel, safeArea, !keepsPanel && styles.overMap]}>
      {selection ? <Selected selection={selection} /> : <IncidentsPanel />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  panel: { backgroundColor: colors.raised, boxShadow: FLOATING_SHADOW },
  overMap: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  close: { alignSelf: 'flex-end', marginRight: spacing.xs },
  content: { paddingBottom: spacing.lg },
}));
