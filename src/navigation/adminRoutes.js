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

export default {
  AccessRule: AccessRuleScreen,
  AccessRules: AccessRulesScreen,
  Admin: AdminHubScreen,
  AdminChannels: AdminChannelsScreen,
  BanForm: BanFormScreen,
  Bans: BansScreen,
  ChannelForm: ChannelFormScreen,
  ChannelPasswords: ChannelPasswordsScreen,
  Group: GroupScreen,
  Groups: GroupsScreen,
  Registrations: RegistrationsScreen,
};
