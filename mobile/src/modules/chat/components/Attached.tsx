import { everyReaderSees, type Channel } from '@muster/domain/chat/channel';
import { isSeenBy } from '@muster/domain/incidents/access';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { XIcon } from '@/components/ui/icons';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { useDepartmentList } from '@/modules/conversations/hooks/useWording';
import { ObjectTile } from '@/modules/objects/components/ObjectTile';
import { radius, spacing, TOUCH_SIZE } from '@/styles/theme';

interface Removable {
  onRemove: () => void;
}

interface Props extends Removable {
  picture: ReactNode;
  title: string;
  detail?: string;
}

function Attached({ picture, title, detail, onRemove }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {picture}
      <TitleAndDetail title={title} detail={detail} />
      <IconButton
        icon={XIcon}
        color="muted"
        label={t('chat.detach', { title })}
        onPress={onRemove}
      />
    </View>
  );
}

export function AttachedPhoto({ photo, onRemove }: Removable & { photo: LocalFile }): ReactElement {
  const picture = (
    <Image source={{ uri: photo.uri }} cachePolicy="memory" style={styles.thumbnail} />
  );
  return <Attached picture={picture} title={t('chat.photo')} onRemove={onRemove} />;
}

interface CardProps extends Removable {
  object: MapObject;
  channel: Channel;
}

/** Tells the author who will not get the card. */
export function AttachedCard({ object, channel, onRemove }: CardProps): ReactElement {
  const leftOut = useDepartmentList(channel.departmentIds.filter((id) => !isSeenBy(id, object)));

  function reach(): string {
    if (everyReaderSees(channel, object)) return t('chat.cardForAll');
    if (channel.scope === 'public') return t('chat.cardNotPublic');
    return t('chat.cardForSome', { departments: leftOut });
  }

  return (
    <Attached
      picture={<ObjectTile object={object} />}
      title={object.title}
      detail={reach()}
      onRemove={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.card },
});
