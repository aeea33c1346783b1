import { SECOND_MS } from '@muster/domain/time';
import { useState, type ReactElement } from 'react';
import { useTimeout } from '@/hooks/useTimeout';
import { SILENCE_MS } from '../hooks/useSignal';
import { StateBadge } from './StateBadge';
import { Still } from './Still';
import type { PictureProps } from './Stream';

export const REFRESH_MS = 2 * SECOND_MS;

/** Asks for the next still only once the last has arrived, so a slow link is never swamped. */
export function Stills({ url, fit, onLost }: PictureProps): ReactElement {
  const [askedAt, setAskedAt] = useState(Date.now);
  const [shownAt, setShownAt] = useState<number | null>(null);
  const isLoading = shownAt !== askedAt;
  useTimeout(isLoading, SILENCE_MS, onLost);
  useTimeout(!isLoading, REFRESH_MS, () => setAskedAt(Date.now()));

  return (
    <>
      <Still
        url={url}
        askedAt={askedAt}
        contentFit={fit}
        onLoad={() => setShownAt(askedAt)}
        onError={onLost}
      />
      <StateBadge state={shownAt === null ? 'connecting' : 'stills'} />
    </>
  );
}
