import EventEmitter from 'eventemitter3';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

/** A camera that shows a grey picture and reports the codes passed to `showCode`. */
export function createFakeCamera() {
  const emitter = new EventEmitter();

  const QrScanner = ({isActive, onScan, onError, style}) => {
    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      emitter.on('scan', onScan).on('error', onError);
      return () => {
        emitter.off('scan', onScan).off('error', onError);
      };
    }, [isActive, onScan, onError]);

    return <View testID="camera-preview" style={[styles.preview, style]} />;
  };

  return {
    QrScanner,
    isScanning: () => emitter.listenerCount('scan') > 0,
    showCode: text => emitter.emit('scan', text),
    fail: () => emitter.emit('error', new Error('camera is unavailable')),
  };
}

const styles = StyleSheet.create({preview: {backgroundColor: '#3b424a'}});
