/** Returns the `title` and `subtitle` of a binding or a learned signal. */
export default function describeSignal({source, keyCode, deviceName, ble}, t) {
  const sourceName = t(`device.remotes.source.${source}`);
  const keyName =
    source === 'mediaButton'
      ? t(`device.remotes.mediaKey.${keyCode}`, sourceName)
      : sourceName;
  return {
    title: deviceName || sourceName,
    subtitle: t('device.remotes.code', {
      name: keyName,
      code: ble ? ble.pressValueHex : keyCode,
    }),
  };
}
