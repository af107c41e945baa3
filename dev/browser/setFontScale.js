import {Dimensions} from 'react-native';

/** Reports `fontScale` as the system's, which a browser has no setting for. */
export function setFontScale(fontScale) {
  const applyFontScale = ({window}) => Object.assign(window, {fontScale});
  applyFontScale({window: Dimensions.get('window')});
  Dimensions.addEventListener('change', applyFontScale);
}
