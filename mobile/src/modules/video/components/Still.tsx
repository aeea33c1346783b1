import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> {
  url: string;
  askedAt: number;
}

/**
 * The time in its address gets a picture past every cache on the way. An address with a query may
 * be signed, so it stays as it is, and a header asks the caches instead.
 */
function freshSource(url: string, askedAt: number): ImageSource {
  if (!url.includes('?')) return { uri: `${url}?_=${askedAt}` };
  return { uri: url, cacheKey: `${askedAt} ${url}`, headers: { 'Cache-Control': 'no-cache' } };
}

/** A camera's picture of one moment. */
export function Still({ url, askedAt, ...image }: Props): ReactElement {
  const source = useMemo(() => freshSource(url, askedAt), [url, askedAt]);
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
