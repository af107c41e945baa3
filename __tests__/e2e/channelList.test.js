import {
  buildPreview,
  launchBrowser,
  openPreview,
} from '../../dev/browser/openPreview';
import {
  denyMicrophone,
  joinDeepChannel,
  prepareForRide,
} from '../../dev/screenshots/scenes/channels';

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

async function openPhone() {
  const phone = await openPreview(browser, site.url);
  await prepareForRide(phone);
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

  await joinDeepChannel(phone);

  expect(await isInView(phone, "You're here")).toBe(true);
});

test('a long channel list opens at its banner when the microphone is denied', async () => {
  const phone = await openPhone();
  await denyMicrophone(phone);

  await joinDeepChannel(phone);

  expect(await isInView(phone, 'Allow')).toBe(true);
});

test('the server switcher stays in view above a scrolled list', async () => {
  const phone = await openPhone();
  await phone.connect();

  await joinDeepChannel(phone);
  await phone.waitForText('Group 951');

  expect(await isInView(phone, 'Server')).toBe(true);
});

test('the channel list keeps its position behind another screen', async () => {
  const phone = await openPhone();
  await joinDeepChannel(phone);
  await phone.waitForText('Group 951');
  await phone.navigate('About');
  await phone.waitForText('About');

  await phone.press('Back');

  expect(await isInView(phone, "You're here")).toBe(true);
});
