import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { SirenIcon, UserIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { spacing } from '@/styles/theme';
import type { MarkerLook } from '../drawing/marker';
import type { SpotEntry } from '../hooks/useMarkerTaps';
import { TypeTile } from './TypeIcon';

const PAGE_SIZE = 30;

interface Props {
  entries: SpotEntry[];
  onClose: () => void;
}

function MarkerTile({ icon, color }: MarkerLook): ReactElement {
  if (icon === 'incident') return <IconTile icon={SirenIcon} color="text" />;
  if (icon === 'person') return <IconTile icon={UserIcon} color="info" />;
  return <TypeTile type={{ iconKey: icon, color }} isHazard={icon === 'hazard'} />;
}

/** Lists the markers that share one spot. */
export function SpotDrawer({ entries, onClose }: Props): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Drawer title={t('map.onThisSpot', { count: entries.length })} onClose={onClose}>
      <View style={styles.rows}>
        {entries.slice(0, shownCount).map(({ marker, open }) => (
          <Row
            key={marker.id}
            title={marker.title}
            leading={<MarkerTile icon={marker.icon} color={marker.color} />}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </View>
      {entries.length > shownCount && (
        <Button
          variant="plain"
          label={t('map.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
