import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, themed } from '@/styles/theme';
import { AddButton } from '../ui/AddButton';
import type { Action } from '../ui/option';
import { ConnectionBanner } from './ConnectionBanner';
import { TopBar, type TopBarProps } from './TopBar';

/** On a tablet, lines of text stay short enough to read. */
export const READABLE_WIDTH = 720;

interface Props extends TopBarProps {
  /**
   * `padded` scrolls with margins and gaps, as a form does. `rows` scrolls from edge to edge.
   * `fixed` fills the screen and leaves scrolling to a list or a map.
   */
  body?: 'padded' | 'rows' | 'fixed';
  /** Replaces the connection banner. */
  banner?: ReactNode;
  /** Stays under the top bar: tabs, steps, a search field. */
  top?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. Give each `grow`. */
  footer?: ReactNode;
  /** The round add button. */
  add?: Action;
  children: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const {
    body = 'padded',
    banner = <ConnectionBanner />,
    top,
    footer,
    add,
    children,
    ...bar
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar keeps clear of the home bar by itself.
  const paddingBottom = bar.kind === 'tab' ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <TopBar {...bar} />
      {banner}
      <View style={styles.column}>
        {top}
        {body === 'fixed' ? (
          <View style={styles.fixed}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles[body]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {add && (
          <View style={styles.add}>
            <AddButton {...add} />
          </View>
        )}
        {!!footer && (
          <KeyboardStickyView offset={{ opened: paddingBottom }}>
            <View
              style={styles.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  fixed: { flex: 1 },
  padded: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  rows: { flexGrow: 1, paddingBottom: spacing.xl },
  add: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.ground,
  },
}));
