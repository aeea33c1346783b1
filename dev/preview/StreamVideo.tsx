import { useEffect, useRef, type ReactElement } from 'react';

interface Props {
  stream: object | null;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
}

/** Shows the picture of a browser's MediaStream, covering its parent. */
export function StreamVideo({ stream, fit, isMirrored }: Props): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream as MediaStream | null;
  }, [stream]);
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        inset: 0,
        objectFit: fit,
        transform,
      }}
    />
  );
}
