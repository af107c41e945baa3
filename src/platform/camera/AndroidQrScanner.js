import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Camera} from 'react-native-vision-camera';
import NativeQrDecoder from '../../../specs/NativeLeewardQrDecoderAndroid';

export const SCAN_INTERVAL_MS = 200;
/** Snapshots fail briefly during a rotation, so only this many failures in a row are an error. */
export const MAX_FAILURE_COUNT = 10;
const JPEG_QUALITY = 85;

/** The pixels stay in native memory, so the JavaScript thread remains free for audio. */
async function decodePreview(camera) {
  const image = await camera.takeSnapshot();
  try {
    const imagePath = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
    return await NativeQrDecoder.decodeTemporaryImage(imagePath);
  } finally {
    image.dispose();
  }
}

/** Decodes snapshots of the preview with ZXing. The library's own scanner links ML Kit, which reports usage metrics. */
const AndroidQrScanner = ({isActive, onScan, onError, style}) => {
  const cameraRef = useRef(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportScan = useEffectEvent(text => onScan(text));
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    if (!isActive || !isPreviewRunning) {
      return undefined;
    }
    let isCancelled = false;
    let failureCount = 0;
    let timer = setTimeout(scanOnce, SCAN_INTERVAL_MS);

    async function scanOnce() {
      const {text, error} = await decodePreview(cameraRef.current).then(
        decodedText => ({text: decodedText}),
        decodeError => ({error: decodeError}),
      );
      if (isCancelled) {
        return;
      }
      failureCount = error ? failureCount + 1 : 0;
      if (failureCount === MAX_FAILURE_COUNT) {
        reportError(error);
        return;
      }
      timer = setTimeout(scanOnce, SCAN_INTERVAL_MS);
      if (text) {
        reportScan(text);
      }
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isActive, isPreviewRunning]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onError={onError}
      style={style}
    />
  );
};

export default AndroidQrScanner;
