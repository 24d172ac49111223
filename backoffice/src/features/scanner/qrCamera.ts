import {
  BarcodeDetector,
  prepareZXingModule,
  purgeZXingModule,
} from 'barcode-detector/ponyfill';
// zxing-wasm must have the version that barcode-detector depends on, so package.json pins both.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const READ_INTERVAL_MS = 120;
/** Without this override the library downloads its WebAssembly from a CDN. */
const DECODER_OVERRIDES = {locateFile: () => decoderUrl};

export type CameraStatus =
  'starting' | 'active' | 'denied' | 'unavailable' | 'failed';

interface QrCameraOptions {
  video: HTMLVideoElement;
  signal: AbortSignal;
  onStart: () => void;
  onRead: (text: string) => void;
}

async function createDetector(): Promise<BarcodeDetector> {
  try {
    await prepareZXingModule({
      overrides: DECODER_OVERRIDES,
      fireImmediately: true,
    });
  } catch (error) {
    // The library would otherwise return the failed download to every later start.
    purgeZXingModule();
    throw error;
  }
  return new BarcodeDetector({formats: ['qr_code']});
}

async function readStream(
  stream: MediaStream,
  {video, signal, onStart, onRead}: QrCameraOptions,
): Promise<void> {
  const detector = await createDetector();
  signal.throwIfAborted();
  video.srcObject = stream;
  await video.play();
  onStart();
  while (stream.active) {
    const [barcode] = await detector.detect(video);
    signal.throwIfAborted();
    if (barcode) {
      onRead(barcode.rawValue);
    }
    await new Promise(resolve => setTimeout(resolve, READ_INTERVAL_MS));
  }
  throw new Error('the camera stream has ended');
}

/** Shows the rear camera in `video` and reports QR codes. Rejects when `signal` aborts or the camera fails. */
export async function runQrCamera(options: QrCameraOptions): Promise<void> {
  if (!window.isSecureContext) {
    throw new DOMException('camera access requires HTTPS', 'NotFoundError');
  }
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment'},
  });
  try {
    await readStream(stream, options);
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}

export function getFailureStatus(error: unknown): CameraStatus {
  const errorName = error instanceof DOMException ? error.name : undefined;
  if (errorName === 'NotAllowedError') {
    return 'denied';
  }
  return errorName === 'NotFoundError' ? 'unavailable' : 'failed';
}
