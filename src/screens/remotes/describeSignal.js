const SOURCE_ICONS = {
  mediaButton: 'play-pause',
  hidKey: 'keyboard',
  ble: 'bluetooth',
};

/** Returns the `icon`, `title` and `subtitle` of a binding or a learned signal. */
export default function describeSignal({source, keyCode, deviceName, ble}, t) {
  const sourceName = t(`device.remotes.source.${source}`);
  const keyName =
    source === 'mediaButton'
      ? t(`device.remotes.mediaKey.${keyCode}`, sourceName)
      : sourceName;
  return {
    icon: SOURCE_ICONS[source],
    title: deviceName || sourceName,
    subtitle: t('device.remotes.code', {
      name: keyName,
      code: ble ? ble.pressValueHex : keyCode,
    }),
  };
}
