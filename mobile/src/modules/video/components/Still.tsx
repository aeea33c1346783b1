import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> {
  url: string;
  askedAt: number;
}

/** A camera's picture of one moment. The time in its address gets past every cache on the way. */
export function Still({ url, askedAt, ...image }: Props): ReactElement {
  const source = useMemo(
    () => ({ uri: `${url}${url.includes('?') ? '&' : '?'}_=${askedAt}` }),
    [url, askedAt],
  );
  return (
    <Image
      testID="still"
      source={source}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
