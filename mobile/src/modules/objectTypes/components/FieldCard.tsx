import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ArrowUpIcon, TrashIcon } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import { radius, spacing, themed } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';
import type { FieldDraft } from '../fieldDraft';

interface Props {
  draft: FieldDraft;
  onEdit: () => void;
  onMoveUp?: () => void;
  onRemove: () => void;
}

export function FieldCard({ draft, onEdit, onMoveUp, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const { title: name, kind, unit, isRequired } = draft;
  const detail = joinParts(
    t(`objectTypes.fields.kinds.${kind}`),
    unit,
    isRequired && t('objectTypes.fields.required'),
  );
  return (
    <View style={styles.card}>
      <Tappable
        accessibilityHint={t('objectTypes.fields.edit')}
        onPress={onEdit}
        style={styles.text}
      >
        <TitleAndDetail title={name} detail={detail} />
      </Tappable>
      {onMoveUp && (
        <IconButton
          icon={ArrowUpIcon}
          color="muted"
          label={t('objectTypes.fields.moveUp', { name })}
          onPress={onMoveUp}
        />
      )}
      <IconButton
        icon={TrashIcon}
        color="muted"
        label={t('objectTypes.fields.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  text: { flex: 1, flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: spacing.sm },
}));
