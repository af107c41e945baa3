import ProxyShare from './ProxyShare';
import ServerShare from './ServerShare';

const ShareScreen = ({route: {params}}) =>
  params.proxyId ? <ProxyShare {...params} /> : <ServerShare {...params} />;

export default ShareScreen;
