import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { RulerIcon, StackIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useStored } from '@/hooks/useStored';
import { FLOATING_SHADOW, radius, themed } from '@/styles/theme';
import { RouteButton } from '@/modules/route/components/RouteButton';
import { layersStore } from '../stores';
import { LayersDrawer } from './LayersDrawer';

const UPRIGHT_FROM_HEIGHT = 600;

export function MapToolbar({ onMeasure }: { onMeasure: () => void }): ReactElement {
  const styles = useStyles();
  const isUpright = useWindowDimensions().height >= UPRIGHT_FROM_HEIGHT;
  const hidesSome = useStored(layersStore, ({ hidden }) => hidden.length > 0);
  const [showsLayers, setShowsLayers] = useState(false);

  return (
    <View role="toolbar" style={[styles.toolbar, !isUpright && styles.lying]}>
      <IconButton
        icon={StackIcon}
        label={t(hidesSome ? 'map.layers.titleWithHidden' : 'map.layers.title')}
        onPress={() => setShowsLayers(true)}
      />
      {hidesSome && <View style={styles.dot} />}
      <IconButton icon={RulerIcon} label={t('map.measure.title')} onPress={onMeasure} />
      <RouteButton />
      {showsLayers && <LayersDrawer onClose={() => setShowsLayers(false)} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  toolbar: {
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  lying: { flexDirection: 'row' },
  dot: {
    position: 'absolute',
    top: 8,
    left: 30,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.action,
    pointerEvents: 'none',
  },
}));
