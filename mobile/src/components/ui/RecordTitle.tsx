import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { useIsCramped } from '@/styles/theme';
import { Text } from './Text';

const LONGEST_IN_LARGE_TYPE = 48;

/** A title that a user wrote. A long one is set smaller, so that what follows stays in sight. */
export function RecordTitle({ title, ...text }: TextProps & { title: string }): ReactElement {
  const needsRoom = useIsCramped() || title.length > LONGEST_IN_LARGE_TYPE;
  return (
    <Text variant={needsRoom ? 'button' : 'heading'} {...text}>
      {title}
    </Text>
  );
}
