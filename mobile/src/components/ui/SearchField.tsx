import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/configs/translations';
import { radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { IconButton } from './IconButton';
import { MagnifyingGlassIcon, XIcon } from './icons';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <MagnifyingGlassIcon size={22} color={colors.muted} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, value === '' && styles.withoutButton]}
      />
      {value !== '' && (
        <IconButton
          icon={XIcon}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.tile,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE },
  withoutButton: { marginRight: spacing.lg },
}));
