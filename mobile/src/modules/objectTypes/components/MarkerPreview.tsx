import { createElement, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { WarningIcon } from '@/components/ui/icons';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { glyphFor } from '@/components/ui/typeGlyphs';
import { t } from '@/configs/translations';
import { TypeIcon } from '@/modules/map/components/TypeIcon';
import { palette } from '@/modules/map/drawing/palette';
import { isUploadedIcon } from '@/modules/map/drawing/uploadedIcons';
import { FLOATING_SHADOW, radius, spacing, themed, tint } from '@/styles/theme';
import type { TypeControl, TypeDraft } from '../hooks/useTypeForm';

function Disc({ iconKey, color }: Pick<TypeDraft, 'iconKey' | 'color'>): ReactElement {
  const styles = useStyles();
  if (isUploadedIcon(iconKey)) {
    return (
      <View style={[styles.marker, { borderColor: color }]}>
        <TypeIcon type={{ iconKey, color }} size={26} />
      </View>
    );
  }
  return (
    <View style={[styles.marker, { backgroundColor: color }]}>
      {createElement(glyphFor(iconKey), { size: 22, weight: 'fill', color: palette.white })}
    </View>
  );
}

function Diamond(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles.diamond]}>
      <View style={styles.upright}>
        <WarningIcon size={18} weight="fill" color={palette.white} />
      </View>
    </View>
  );
}

export function MarkerPreview({ control }: { control: TypeControl }): ReactElement {
  const styles = useStyles();
  const [name, category, iconKey, color] = useWatch({
    control,
    name: ['name', 'category', 'iconKey', 'color'],
  });
  const isHazard = category === 'hazard';

  return (
    <View accessible style={styles.card}>
      <View style={[styles.spot, isHazard && styles.zone]}>
        {isHazard ? <Diamond /> : <Disc iconKey={iconKey} color={color} />}
      </View>
      <TitleAndDetail
        title={name.trim() || t('objectTypes.unnamed')}
        detail={isHazard ? t('objectTypes.hazardPreview') : t('objectTypes.preview')}
        detailLines={2}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tile,
  },
  spot: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center' },
  zone: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.zone,
    borderRadius: radius.round,
    backgroundColor: tint(palette.zone),
  },
  marker: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: palette.white,
    borderRadius: radius.round,
    backgroundColor: palette.white,
    boxShadow: FLOATING_SHADOW,
  },
  diamond: {
    width: 36,
    height: 36,
    borderRadius: radius.control,
    backgroundColor: palette.hazard,
    transform: [{ rotate: '45deg' }],
  },
  upright: { transform: [{ rotate: '-45deg' }] },
}));
