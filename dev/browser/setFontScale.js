import {Dimensions} from 'react-native';

/** Reports `fontScale` as the system's, which a browser has no setting for. */
export function setFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({...getDimensions(name), fontScale});
}
