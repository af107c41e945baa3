import {createInstance} from 'i18next';
import admin from './en/admin.json';
import audio from './en/audio.json';
import channels from './en/channels.json';
import common from './en/common.json';
import device from './en/device.json';
import errors from './en/errors.json';
import links from './en/links.json';
import permissions from './en/permissions.json';
import proxies from './en/proxies.json';
import servers from './en/servers.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import talk from './en/talk.json';
import validation from './en/validation.json';

const english = {
  admin,
  audio,
  channels,
  common,
  device,
  errors,
  links,
  permissions,
  proxies,
  servers,
  settings,
  sharing,
  talk,
  validation,
};

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // Strings are rendered as text, never as markup.
  interpolation: {escapeValue: false},
});

export default i18n;
