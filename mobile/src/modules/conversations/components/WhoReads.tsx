import type { Readership } from '@muster/domain/conversations/readership';
import type { ReactElement } from 'react';
import { Banner, type BannerShape } from '@/components/ui/Banner';
import { EyeIcon, GlobeIcon } from '@/components/ui/icons';
import { useWhoReads } from '../hooks/useWording';

interface Props {
  readership: Readership;
  shape?: BannerShape;
}

export function WhoReads({ readership, shape }: Props): ReactElement {
  const isPublic = readership.scope === 'public';
  return (
    <Banner
      shape={shape}
      tone={isPublic ? 'info' : 'muted'}
      icon={isPublic ? GlobeIcon : EyeIcon}
      message={useWhoReads(readership)}
    />
  );
}
