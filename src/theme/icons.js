export const PERMISSION_ICONS = {
  microphone: 'microphone',
  notifications: 'bell',
  backgroundAudio: 'battery-heart-variant',
  overlay: 'picture-in-picture-top-right',
  bluetooth: 'bluetooth',
  camera: 'camera',
};

export const ROUTE_ICONS = {
  bluetooth: 'bluetooth-audio',
  wired: 'headset',
  speaker: 'volume-high',
  earpiece: 'phone-in-talk',
};
