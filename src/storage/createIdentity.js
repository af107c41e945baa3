import {createStore} from 'zustand/vanilla';
import CodedError from '../utils/CodedError';
import {createTaskQueue} from '../utils/createTaskQueue';
import {identitySchema} from './recordSchemas';
import {decodeDocument, encodeDocument, validateRecord} from './storedFormat';

const IDENTITY_KEY = 'leeward.identity';
const COMMON_NAME = 'Leeward rider';

/** The client certificate. It is generated only when the keychain has none. */
export function createIdentity({keychain, certificates, onReadable}) {
  const store = createStore(() => ({certificatePem: null}));
  const enqueue = createTaskQueue();
  let identity = null;

  async function readIdentity() {
    try {
      const {records, unreadableRecords} = decodeDocument(
        await keychain.getSecret(IDENTITY_KEY),
        identitySchema,
      );
      if (unreadableRecords.length > 0) {
        throw new TypeError('the stored record is invalid');
      }
      return records[0] ?? null;
    } catch (error) {
      onReadable(IDENTITY_KEY, false);
      throw new CodedError(
        'identityUnreadable',
        `secret ${IDENTITY_KEY} is unreadable: ${error.message}`,
      );
    }
  }

  function cacheIdentity(nextIdentity) {
    identity = nextIdentity;
    store.setState({certificatePem: identity.certificatePem});
    onReadable(IDENTITY_KEY, true);
  }

  async function writeIdentity(values) {
    const record = validateRecord(identitySchema, values);
    await keychain.setSecret(IDENTITY_KEY, encodeDocument([record]));
    cacheIdentity(record);
  }

  async function loadIdentity() {
    const storedIdentity = await readIdentity();
    if (storedIdentity) {
      cacheIdentity(storedIdentity);
    } else {
      await writeIdentity(await certificates.generate(COMMON_NAME));
    }
    return identity;
  }

  return {
    store,
    getIdentity: () => enqueue(() => identity ?? loadIdentity()),
    replaceIdentity: values => enqueue(() => writeIdentity(values)),
  };
}
