import {
  buildPreview,
  launchBrowser,
  openPreview,
} from '../../dev/browser/openPreview';
import {LARGE_HOST} from '../../dev/fakeMumble';

const DEEP_CHANNEL = {
  label: 'Rally',
  host: LARGE_HOST,
  channelPath: ['Group 9', 'Group 95'],
};

jest.setTimeout(180000);

let site, browser;

beforeAll(async () => {
  site = await buildPreview();
  browser = await launchBrowser();
});

afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);

afterAll(async () => {
  await browser?.close();
  site?.close();
});

async function openPhone({microphone = 'granted'} = {}) {
  const phone = await openPreview(browser, site.url);
  await phone.evaluate(({services: {permissions}, ride}, status) => {
    permissions.setStatus('microphone', status);
    permissions.setStatus('notifications', 'granted');
    permissions.setStatus('backgroundAudio', 'granted');
    return ride.permissions.refresh();
  }, microphone);
  return phone;
}

/** Resolves to whether `text` is in the window and not scrolled out of its list, once the list's rows have mounted. */
async function isInView(phone, text) {
  await phone.page.getByTestId('tree-row').first().waitFor();
  return phone
    .findElement(text)
    .evaluate(
      element =>
        new Promise(resolve =>
          new IntersectionObserver(([entry]) =>
            resolve(entry.isIntersecting),
          ).observe(element),
        ),
    );
}

test("a long channel list opens at the rider's channel", async () => {
  const phone = await openPhone();

  await phone.connect(DEEP_CHANNEL);

  expect(await isInView(phone, "You're here")).toBe(true);
});

test('a long channel list opens at its banner when the microphone is denied', async () => {
  const phone = await openPhone({microphone: 'blocked'});

  await phone.connect(DEEP_CHANNEL);

  expect(await isInView(phone, 'Allow')).toBe(true);
});

test('the server switcher stays in view above a scrolled list', async () => {
  const phone = await openPhone();
  await phone.connect();

  await phone.connect(DEEP_CHANNEL);
  await phone.waitForText('Group 951');

  expect(await isInView(phone, 'Server')).toBe(true);
});

test('the channel list keeps its position behind another screen', async () => {
  const phone = await openPhone();
  await phone.connect(DEEP_CHANNEL);
  await phone.waitForText('Group 951');
  await phone.navigate('About');
  await phone.waitForText('About');

  await phone.press('Back');

  expect(await isInView(phone, "You're here")).toBe(true);
});
