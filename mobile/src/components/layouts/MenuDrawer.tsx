import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/styles/theme';
import type { Icon } from '../ui/icons';
import { IconTile } from '../ui/IconTile';
import type { Action } from '../ui/option';
import { Tappable } from '../ui/Tappable';
import { TitleAndDetail } from '../ui/TitleAndDetail';
import { Drawer } from './Drawer';

export interface MenuItem extends Action {
  icon: Icon;
  detail?: string;
  destructive?: boolean;
}

interface Props {
  title: string;
  /** An item that does not apply is given as false. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuDrawer({ title, items, onClose }: Props): ReactElement {
  return (
    <Drawer title={title} onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .map(({ label, detail, icon, destructive, onPress }) => (
          <Tappable
            key={label}
            aria-label={label}
            accessibilityHint={detail}
            style={styles.item}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <IconTile icon={icon} color={destructive ? 'danger' : 'muted'} />
            <TitleAndDetail title={label} detail={detail} color={destructive ? 'danger' : 'text'} />
          </Tappable>
        ))}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
});
