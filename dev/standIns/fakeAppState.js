import EventEmitter from 'eventemitter3';

export function createFakeAppState() {
  const emitter = new EventEmitter();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },

    /** False stands for a locked screen or another app in front. */
    setForeground(value) {
      isForeground = value;
      emitter.emit('change', value);
    },
  };
}
