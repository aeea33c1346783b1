import { Image } from 'expo-image';
import { createElement, type ReactElement } from 'react';
import { WarningIcon } from '@/components/ui/icons';
import { IconTile, Tile } from '@/components/ui/IconTile';
import { glyphFor } from '@/components/ui/typeGlyphs';
import { useServices } from '@/hooks/useServices';
import { useIsDark } from '@/styles/theme';
import { markerLookOf, type TypeLook } from '../drawing/marker';
import { isUploadedIcon, uploadedIconUrl } from '../drawing/uploadedIcons';

/** A type's colour is chosen to carry a white glyph, so on a dark ground it is mixed with white. */
function lightened(color: string): string {
  return color.replace(/[0-9a-f]{2}/gi, (channel) =>
    Math.round((parseInt(channel, 16) + 255) / 2).toString(16),
  );
}

interface Props {
  type: TypeLook | undefined;
  size?: number;
}

export function TypeIcon({ type, size = 24 }: Props): ReactElement {
  const { icon, color } = markerLookOf(type);
  const { apiUrl } = useServices().device;
  const isDark = useIsDark();

  if (isUploadedIcon(icon)) {
    const source = { uri: uploadedIconUrl(apiUrl, icon) };
    return <Image source={source} contentFit="contain" style={{ width: size, height: size }} />;
  }
  const shown = isDark ? lightened(color) : color;
  return createElement(glyphFor(icon), { size, weight: 'fill', color: shown });
}

/** The tile that leads an object's row. */
export function TypeTile(props: Pick<Props, 'type'> & { isHazard?: boolean }): ReactElement {
  if (props.isHazard) return <IconTile icon={WarningIcon} color="danger" />;
  return (
    <Tile>
      <TypeIcon type={props.type} />
    </Tile>
  );
}
