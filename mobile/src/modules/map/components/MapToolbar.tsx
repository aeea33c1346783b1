import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { RulerIcon, StackIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useStored } from '@/hooks/useStored';
import { FLOATING_SHADOW, radius, themed, TOUCH_SIZE } from '@/styles/theme';
import { AppletButtons } from '@/modules/applets/components/AppletButtons';
import { useToolbarApplets } from '@/modules/applets/hooks/useApplets';
import { ArButton } from '@/modules/ar/components/ArButton';
import { RouteButton } from '@/modules/route/components/RouteButton';
import { layersStore } from '../stores';
import { LayersDrawer } from './LayersDrawer';

const TOOL_COUNT = 4;

interface Props {
  /** With too little height to stand in, the toolbar lies down. */
  room: number;
  onMeasure: () => void;
}

export function MapToolbar({ room, onMeasure }: Props): ReactElement {
  const styles = useStyles();
  const isUpright = room >= (TOOL_COUNT + useToolbarApplets().length) * TOUCH_SIZE;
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
      <ArButton />
      <AppletButtons />
      {showsLayers && <LayersDrawer onClose={() => setShowsLayers(false)} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  toolbar: {
    marginLeft: 'auto',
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
