import { SECOND_MS } from '@muster/domain/time';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { spacing } from '@/styles/theme';
import { Banner } from './Banner';
import { CheckCircleIcon, InfoIcon, WarningCircleIcon } from './icons';
import type { Action } from './option';

const ICONS = { action: CheckCircleIcon, info: InfoIcon, danger: WarningCircleIcon };

interface ToastOptions {
  tone?: keyof typeof ICONS;
  action?: Action;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsTime = options.action !== undefined || options.tone === 'danger';
  Toast.show({ text1: message, props: options, visibilityTime: (needsTime ? 8 : 3) * SECOND_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({
  text1 = '',
  props = {},
}: {
  text1?: string;
  props?: ToastOptions;
}): ReactElement {
  const { tone = 'action', action } = props;
  const closingAction = action && {
    label: action.label,
    onPress(): void {
      Toast.hide();
      action.onPress();
    },
  };
  return (
    <View style={styles.toast}>
      <Banner
        shape="floating"
        message={text1}
        tone={tone}
        icon={ICONS[tone]}
        action={closingAction}
      />
    </View>
  );
}

const config = { default: renderToast };

export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  // Below the header, so that Back stays within reach.
  return (
    <ToastManager config={config} useModal={false} showProgressBar={false} topOffset={top + 64} />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: 520, paddingHorizontal: spacing.lg },
});
