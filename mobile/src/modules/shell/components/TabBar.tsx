import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { themed, useColors, useIsCramped } from '@/styles/theme';
import { useTabs } from '../hooks/useTabs';

interface Props {
  current: string | undefined;
  onOpen: (route: string) => void;
}

export function TabBar({ current, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const tabs = useTabs();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ route, label, icon: Glyph, count = 0 }) => {
        const isCurrent = route === current;
        const color = isCurrent ? 'action' : 'muted';
        return (
          <Tappable
            key={route}
            role="tab"
            aria-label={count > 0 ? t('shell.tabWithCount', { label, count }) : label}
            aria-selected={isCurrent}
            onPress={() => onOpen(route)}
            style={[styles.tab, isCramped ? styles.fitted : styles.even]}
          >
            <Glyph size={24} weight={isCurrent ? 'fill' : 'regular'} color={colors[color]} />
            <Text
              variant={isCurrent ? 'pill' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
            <View style={styles.badge}>
              <Badge count={count} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.ground,
  },
  tab: {
    maxWidth: 200,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  even: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 5 },
}));
