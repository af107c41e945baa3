import DirectoryScreen from '../screens/directory/DirectoryScreen';
import IdentityScreen from '../screens/identity/IdentityScreen';
import ScanQrScreen from '../screens/scan/ScanQrScreen';
import ShareScreen from '../screens/share/ShareScreen';

export default {
  Directory: DirectoryScreen,
  Identity: IdentityScreen,
  ScanQr: ScanQrScreen,
  Share: ShareScreen,
};
