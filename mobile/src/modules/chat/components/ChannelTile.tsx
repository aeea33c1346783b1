import type { Channel } from '@muster/domain/chat/channel';
import type { ReactElement } from 'react';
import { BuildingsIcon, GlobeIcon, SirenIcon, UsersThreeIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';

const LOOKS = {
  incident: { icon: SirenIcon, color: 'danger' },
  department: { icon: BuildingsIcon, color: 'action' },
  cross_agency: { icon: UsersThreeIcon, color: 'muted' },
  public: { icon: GlobeIcon, color: 'info' },
} as const;

export function ChannelTile({ channel }: { channel: Channel }): ReactElement {
  const { icon, color } = LOOKS[channel.scope];
  return <IconTile icon={icon} color={channel.closed ? 'muted' : color} />;
}
