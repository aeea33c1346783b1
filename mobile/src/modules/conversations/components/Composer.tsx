import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';
import { ErrorText } from '@/components/ui/ErrorText';
import { PaperPlaneRightIcon } from '@/components/ui/icons';
import { Input } from '@/components/ui/Input';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { formatNumber } from '@/utils/formatNumber';
import { useMessageDraft } from '../hooks/useMessageDraft';

interface Props {
  subjectId: string;
  label: string;
  schema: z.ZodType<string>;
  /** On false, the text returns to the box. */
  onSend: (text: string) => Promise<boolean>;
  /** A button before the box. */
  leading?: ReactNode;
  /** Goes above the box. */
  children?: ReactNode;
}

const COUNT_FROM_LENGTH = 3500;

export function Composer(props: Props): ReactElement {
  const { subjectId, label, schema, onSend, leading, children } = props;
  const styles = useStyles();
  const colors = useColors();
  const [draft, setDraft] = useMessageDraft(subjectId);
  const [error, setError] = useState<string>();

  async function send(): Promise<void> {
    const checked = schema.safeParse(draft.trim());
    setError(checked.error?.issues[0]?.message);
    if (!checked.success) return;
    setDraft('');
    if (!(await onSend(checked.data))) setDraft(draft);
  }

  return (
    <View style={styles.composer}>
      {children}
      {!!error && <ErrorText message={error} />}
      {draft.length > COUNT_FROM_LENGTH && (
        <Text variant="detail" color="muted">
          {t('chat.characters', { length: formatNumber(draft.length, 0) })}
        </Text>
      )}
      <View style={styles.row}>
        {!!leading && <View style={styles.leading}>{leading}</View>}
        <Input
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          aria-label={label}
          placeholder={label}
          value={draft}
          onChangeText={(text) => {
            setDraft(text);
            setError(undefined);
          }}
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
