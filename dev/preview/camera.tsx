import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { CameraAdapter, Recorder, ViewfinderProps } from '@/device/camera/types';
import type { Permission } from '@/device/permission';
import { StreamVideo } from './StreamVideo';

declare global {
  interface Window {
    /** Set it to `['camera']` or `['microphone']` in the browser's console to deny them. */
    musterDenied?: Recorder[];
  }
}

// The browser asks for itself when it opens the camera.
async function permission(recorder: Recorder): Promise<Permission> {
  return window.musterDenied?.includes(recorder) ? 'denied' : 'granted';
}

function Viewfinder({ facing, onError }: ViewfinderProps): ReactElement {
  const [stream, setStream] = useState<MediaStream | null>(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: true }).catch(() => null);
    void opening.then((opened) => (opened ? setStream(opened) : fail()));
    return () =>
      void opening.then((opened) => opened?.getTracks().forEach((track) => track.stop()));
  }, []);
  return <StreamVideo stream={stream} fit="cover" isMirrored={facing === 'front'} />;
}

export const previewCamera: CameraAdapter = {
  checkPermission: permission,
  requestPermission: permission,
  Viewfinder,
};
