import {createCertificates} from './createCertificates';
import {createCodec} from './createCodec';
import {createNetwork} from './createNetwork';
import {createOperations} from './createOperations';
import {createScheduler} from './createScheduler';

/**
 * Builds the services that the C++ core provides. Call it once per binding.
 *
 * @param binding specs/NativeLeewardCore on the phone, the addon in Node.
 * @param getDnsServer Resolves to the `{host, port?}` that SRV queries go to,
 *   or to null where the system resolver answers them.
 */
export function createNativeServices(
  binding,
  {getDnsServer = async () => null} = {},
) {
  const operations = createOperations(binding);
  return {
    scheduler: createScheduler(binding, operations),
    network: createNetwork(binding, operations, getDnsServer),
    codec: createCodec(binding),
    certificates: createCertificates(binding, operations),
  };
}
