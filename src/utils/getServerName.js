export default function getServerName(server) {
  return server.label || server.host;
}
