import AboutScreen from '../screens/about/AboutScreen';
import LicencesScreen from '../screens/about/LicencesScreen';
import PrivacyScreen from '../screens/about/PrivacyScreen';
import AccessRuleScreen from '../screens/admin/AccessRuleScreen';
import AccessRulesScreen from '../screens/admin/AccessRulesScreen';
import AdminChannelsScreen from '../screens/admin/AdminChannelsScreen';
import AdminHubScreen from '../screens/admin/AdminHubScreen';
import BanFormScreen from '../screens/admin/BanFormScreen';
import BansScreen from '../screens/admin/BansScreen';
import ChannelFormScreen from '../screens/admin/ChannelFormScreen';
import ChannelPasswordsScreen from '../screens/admin/ChannelPasswordsScreen';
import GroupScreen from '../screens/admin/GroupScreen';
import GroupsScreen from '../screens/admin/GroupsScreen';
import RegistrationsScreen from '../screens/admin/RegistrationsScreen';
import DiagnosticsScreen from '../screens/audio/diagnostics/DiagnosticsScreen';
import RecordingsScreen from '../screens/audio/recordings/RecordingsScreen';
import DirectoryScreen from '../screens/directory/DirectoryScreen';
import IdentityScreen from '../screens/identity/IdentityScreen';
import ProxiesScreen from '../screens/proxies/ProxiesScreen';
import ProxyFormScreen from '../screens/proxies/ProxyFormScreen';
import RemoteLearningScreen from '../screens/remotes/RemoteLearningScreen';
import RemotesScreen from '../screens/remotes/RemotesScreen';
import ScanQrScreen from '../screens/scan/ScanQrScreen';
import ServerFormScreen from '../screens/serverForm/ServerFormScreen';
import ShareScreen from '../screens/share/ShareScreen';

/** The screens that open over the tabs, by route name. */
export default {
  About: AboutScreen,
  AccessRule: AccessRuleScreen,
  AccessRules: AccessRulesScreen,
  Admin: AdminHubScreen,
  AdminChannels: AdminChannelsScreen,
  BanForm: BanFormScreen,
  Bans: BansScreen,
  ChannelForm: ChannelFormScreen,
  ChannelPasswords: ChannelPasswordsScreen,
  Diagnostics: DiagnosticsScreen,
  Directory: DirectoryScreen,
  Group: GroupScreen,
  Groups: GroupsScreen,
  Identity: IdentityScreen,
  Licences: LicencesScreen,
  Privacy: PrivacyScreen,
  Proxies: ProxiesScreen,
  ProxyForm: ProxyFormScreen,
  Recordings: RecordingsScreen,
  Registrations: RegistrationsScreen,
  RemoteLearning: RemoteLearningScreen,
  Remotes: RemotesScreen,
  ScanQr: ScanQrScreen,
  ServerForm: ServerFormScreen,
  Share: ShareScreen,
};
