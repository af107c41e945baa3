import {useCallback, useMemo} from 'react';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
} from 'react-native-vision-camera';

const OBJECT_TYPES = ['qr'];

/** AVFoundation decodes the codes. */
const IosQrScanner = ({isActive, onScan, onError, style}) => {
  const handleObjects = useCallback(
    objects => {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
    [onScan],
  );
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: handleObjects,
  });
  const outputs = useMemo(() => [output], [output]);

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={outputs}
      onError={onError}
      style={style}
    />
  );
};

export default IosQrScanner;
