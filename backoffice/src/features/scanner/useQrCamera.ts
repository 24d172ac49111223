import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type RefObject,
} from 'react';
import {getFailureStatus, runQrCamera, type CameraStatus} from './qrCamera';

interface QrCamera {
  status: CameraStatus;
  restartCamera: () => void;
}

function subscribeToVisibility(onChange: () => void): () => void {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

/** Runs the camera while the page is visible, because phones end the stream when their screen locks. */
export function useQrCamera(
  videoRef: RefObject<HTMLVideoElement | null>,
  onRead: (text: string) => void,
): QrCamera {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [restartCount, setRestartCount] = useState(0);
  const isPageHidden = useSyncExternalStore(
    subscribeToVisibility,
    () => document.hidden,
  );
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    if (!videoRef.current || isPageHidden) {
      return undefined;
    }
    const controller = new AbortController();
    runQrCamera({
      video: videoRef.current,
      signal: controller.signal,
      onStart: () => setStatus('active'),
      onRead: text => handleRead(text),
    }).catch((error: unknown) => {
      if (!controller.signal.aborted) {
        setStatus(getFailureStatus(error));
      }
    });
    return () => controller.abort();
  }, [isPageHidden, restartCount, videoRef]);

  return {
    status,
    restartCamera() {
      setStatus('starting');
      setRestartCount(restartCount + 1);
    },
  };
}
