import ProxyLinkSheet from './ProxyLinkSheet';
import ServerLinkSheet from './ServerLinkSheet';

/** The confirmation of a parsed link. `onSaved` runs after a save that does not go on to connect. */
const LinkSheet = props =>
  props.link.kind === 'proxy' ? (
    <ProxyLinkSheet {...props} />
  ) : (
    <ServerLinkSheet {...props} />
  );

export default LinkSheet;
