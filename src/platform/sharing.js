import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import {toAbsolutePath} from './files';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
};

export const clipboard = {
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
};

export const share = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareFile({path, mimeType}) {
    await Share.open({
      url: `file://${encodeURI(toAbsolutePath(path))}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
