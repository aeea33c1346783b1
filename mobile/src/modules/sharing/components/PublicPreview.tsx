import type { WholeObject } from '@muster/domain/objects/mapObject';
import { publicViewOf } from '@muster/domain/objects/visibility';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LockSimpleIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { ObjectPhotos } from '@/modules/attachments/components/ObjectPhotos';
import { PickedPhotos } from '@/modules/attachments/components/PickedPhotos';
import { FieldFacts } from '@/modules/objects/components/FieldFacts';
import { ObjectHeading } from '@/modules/objects/components/ObjectHeading';
import { ObjectPills } from '@/modules/objects/components/ObjectPills';
import { radius, spacing, themed } from '@/styles/theme';

interface Props {
  /** As it will be once saved. */
  object: WholeObject;
  newPhotos?: LocalFile[];
  onConfirm: () => void;
  onClose: () => void;
}

/** Drawn from the very view that the server gives the public. */
export function PublicPreview({ object, newPhotos = [], onConfirm, onClose }: Props): ReactElement {
  const styles = useStyles();
  const view = publicViewOf(object);

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Drawer
      title={t('sharing.previewTitle')}
      onClose={onClose}
      footer={
        <>
          <Button grow variant="outline" label={t('common.back')} onPress={onClose} />
          <Button grow label={t('sharing.makePublic')} onPress={confirm} />
        </>
      }
    >
      <View style={styles.card}>
        <ObjectHeading object={view} />
        <ObjectPills object={view} />
        {view.notes !== '' && <Text>{view.notes}</Text>}
        <ObjectPhotos object={view} />
        <PickedPhotos photos={newPhotos} />
        {Object.keys(view.props).length > 0 && (
          <View>
            <FieldFacts object={view} />
          </View>
        )}
      </View>
      <Banner tone="muted" icon={LockSimpleIcon} message={t('sharing.staysInternal')} />
    </Drawer>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
}));
