import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/configs/translations';
import { spacing, TOUCH_SIZE } from '@/styles/theme';
import { goBack } from '@/utils/goBack';
import { IconButton } from '../ui/IconButton';
import { CaretLeftIcon, XIcon } from '../ui/icons';
import { Text } from '../ui/Text';

export interface TopBarProps {
  title: string;
  /** A page goes back and a form closes. A tab has no way out, nor has the start of a flow. */
  kind?: 'tab' | 'start' | 'page' | 'form';
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Sets the title smaller and at the left, to make room for several actions. */
  isCrowded?: boolean;
}

export function TopBar({ title, kind = 'page', actions, isCrowded }: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {kind === 'page' && (
          <IconButton icon={CaretLeftIcon} label={t('common.back')} onPress={goBack} />
        )}
        {kind === 'form' && <IconButton icon={XIcon} label={t('common.close')} onPress={goBack} />}
      </View>
      <Text
        variant={isCrowded ? 'rowTitle' : 'header'}
        role="heading"
        centered={!isCrowded}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  side: { minWidth: TOUCH_SIZE, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1, paddingVertical: spacing.xs },
});
