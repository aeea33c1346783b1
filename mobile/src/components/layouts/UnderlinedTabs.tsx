import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing, themed, TOUCH_SIZE } from '@/styles/theme';
import type { Option } from '../ui/option';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlinedTabs<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const isInSecondHalf = options.findIndex((each) => each.value === value) >= options.length / 2;

  // With large text the tabs overflow, and the selected one may be out of sight.
  function revealSelected(): void {
    if (isInSecondHalf) scroller.current?.scrollToEnd({ animated: false });
  }

  return (
    <View role="tablist">
      <ScrollView
        ref={scroller}
        onContentSizeChange={revealSelected}
        horizontal
        bounces={false}
        persistentScrollbar
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text
                variant="rowTitle"
                color={isSelected ? 'action' : 'muted'}
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  selected: { borderBottomColor: colors.accent },
}));
