import type { ReactElement } from 'react';
import { FLOATING_SHADOW, radius, themed, useColors } from '@/styles/theme';
import { PlusIcon } from './icons';
import { Tappable } from './Tappable';

export const ADD_BUTTON_SIZE = 64;

export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <PlusIcon size={32} color={colors.onAccent} />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
