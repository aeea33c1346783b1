import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from '@/components/ui/ErrorText';
import { PaperPlaneRightIcon } from '@/components/ui/icons';
import { Input } from '@/components/ui/Input';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { formatNumber } from '@/utils/formatNumber';
import { useMessageDraft, type DraftOptions } from '../hooks/useMessageDraft';

interface Props extends DraftOptions {
  label: string;
  /** A button before the box. */
  leading?: ReactNode;
  /** Goes above the box. */
  children?: ReactNode;
}

const COUNT_FROM_LENGTH = 3500;

export function Composer({ label, leading, children, ...options }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { text, error, setText, send } = useMessageDraft(options);

  return (
    <View style={styles.composer}>
      {children}
      {!!error && <ErrorText message={error} />}
      {text.length > COUNT_FROM_LENGTH && (
        <Text variant="detail" color="muted">
          {t('chat.characters', { length: formatNumber(text.length, 0) })}
        </Text>
      )}
      <View style={styles.row}>
        {!!leading && <View style={styles.leading}>{leading}</View>}
        <Input
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Tappable aria-label={t('chat.send')} onPress={send} style={styles.send}>
          <PaperPlaneRightIcon size={22} weight="fill" color={colors.onAccent} />
        </Tappable>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  leading: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.tile,
  },
  send: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
