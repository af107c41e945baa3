import ProxiesScreen from '../screens/proxies/ProxiesScreen';
import ProxyFormScreen from '../screens/proxies/ProxyFormScreen';

export default {Proxies: ProxiesScreen, ProxyForm: ProxyFormScreen};
