import {once} from 'node:events';
import http from 'node:http';
import {createDirectoryXml} from '../../dev/standIns/directoryXml';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {
  createDirectoryFetcher,
  MAX_RESPONSE_BYTES,
} from '../../src/utils/directoryClient';
import {parseDirectory} from '../../src/utils/directoryParser';

const scheduler = createManualScheduler();

describe('parseDirectory', () => {
  const parseServers = servers =>
    parseDirectory(`<servers>${servers}</servers>`, {scheduler});

  test('reads an entry and decodes its entities', async () => {
    expect(
      await parseServers(
        '<server name="Club &amp; Caf&#233;" ip="Mumble.Example.org" port="50100" country="Germany" country_code="de"/>',
      ),
    ).toEqual([
      {
        name: 'Club & Café',
        host: 'mumble.example.org',
        port: 50100,
        country: 'Germany',
        countryCode: 'DE',
      },
    ]);
  });

  test('defaults missing attributes', async () => {
    expect(await parseServers('<server ip="a"/>')).toEqual([
      {name: 'a', host: 'a', port: 64738, country: '', countryCode: ''},
    ]);
  });

  test.each([
    ['no address', '<server name="b"/>'],
    ['an invalid port', '<server ip="b" port="70000"/>'],
    ['a repeated address', '<server ip="A"/>'],
  ])('drops an entry with %s', async (_, server) => {
    expect(await parseServers(`<server ip="a"/>${server}`)).toHaveLength(1);
  });

  test('reads entries that span chunk boundaries', async () => {
    const entries = await parseDirectory(createDirectoryXml(500), {scheduler});

    expect(entries).toHaveLength(500);
  });
});

describe('createDirectoryFetcher', () => {
  const HANDLERS = {
    '/list': response => response.end(createDirectoryXml()),
    '/refused': response => response.writeHead(501).end(),
    '/portal': response => response.end('<html>Sign in to Wi-Fi</html>'),
    '/oversized': response =>
      response.end(createDirectoryXml().padEnd(MAX_RESPONSE_BYTES + 1)),
    '/stalled': () => {},
  };
  let server;
  let requestUrls;

  beforeEach(async () => {
    requestUrls = [];
    server = http.createServer((request, response) => {
      requestUrls.push(request.url);
      HANDLERS[request.url.split('?')[0]](response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  function fetchFrom(paths, signal) {
    const origin = `http://127.0.0.1:${server.address().port}`;
    const urls = paths.map(path => origin + path);
    return createDirectoryFetcher(urls)({scheduler, signal});
  }

  test('sends the client version', async () => {
    await fetchFrom(['/list']);

    expect(requestUrls).toEqual(['/list?version=1.5.735']);
  });

  test('falls back to the second URL when the first refuses', async () => {
    expect(await fetchFrom(['/refused', '/list'])).toHaveLength(4);
  });

  test.each(['/refused', '/portal', '/oversized'])(
    'reports the response of %s as unavailable',
    async path => {
      await expect(fetchFrom([path])).rejects.toMatchObject({
        code: 'directoryUnavailable',
      });
    },
  );

  test('makes no further request after an abort', async () => {
    const controller = new AbortController();
    const result = fetchFrom(['/stalled', '/list'], controller.signal);
    await once(server, 'request');

    controller.abort();

    await expect(result).rejects.toThrow();
    expect(requestUrls).toHaveLength(1);
  });
});
