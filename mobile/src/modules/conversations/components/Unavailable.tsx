import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Empty, Failed, Loading, type EmptyProps } from '@/components/ui/Placeholders';
import { isRefusal } from '@/services/failure';

interface Props {
  title: string;
  error: Error | null;
  /** For when the server says that there is no such thing for this user. */
  missing: EmptyProps;
  onRetry: () => void;
}

/** Takes the place of a channel or a post that is not on the phone, while the server is asked. */
export function Unavailable({ title, error, missing, onRetry }: Props): ReactElement {
  const failure = isRefusal(error) ? (
    <Empty {...missing} />
  ) : (
    <Failed error={error} onRetry={onRetry} />
  );
  return <Screen title={title}>{error ? failure : <Loading />}</Screen>;
}
