/** @flow strict-local */

import type {CodegenTypes, TurboModule} from 'react-native';

import {TurboModuleRegistry} from 'react-native';

/*
 * The portable C++ core in native/. dev/addon exposes the same methods to Node.
 *
 * Codegen has no binary types, so typed arrays and ArrayBuffers are declared as
 * Object. `proxy` and `identity` hold strings only, and are empty when absent.
 *
 * A method that returns an operation id does its work on another thread. Its
 * events are {operationId, type, fields, buffer}, where fields holds strings:
 *   open    TLS is established; fields: fingerprint, remoteAddress
 *   data    buffer holds stream bytes or one datagram
 *   record  one SRV record; fields: host, port, priority, weight
 *   done    the last event; fields or buffer hold the result
 *   error   the last event; fields: code, message and the error's details
 *   timer   the deadline of setTimer has expired; operationId is 0
 */
export interface Spec extends TurboModule {
  /** `listener` is called whenever takeEvents has something new to return. */
  +setEventListener: (listener: () => void) => void;
  +takeEvents: () => Array<Object>;

  /** Monotonic, and advances while the phone sleeps. */
  +getTimeMs: () => number;
  /** There is one timer; each call replaces its deadline. */
  +setTimer: (deadlineMs: number) => void;
  +clearTimer: () => void;

  +connectTls: (
    host: string,
    port: CodegenTypes.Int32,
    proxy: Object,
    identity: Object,
    expectedFingerprint: string,
  ) => CodegenTypes.Int32;
  +openUdp: (
    host: string,
    port: CodegenTypes.Int32,
    proxy: Object,
  ) => CodegenTypes.Int32;
  /** An empty `dnsHost` selects the system resolver. */
  +resolveSrv: (
    name: string,
    dnsHost: string,
    dnsPort: CodegenTypes.Int32,
  ) => CodegenTypes.Int32;
  +send: (operationId: CodegenTypes.Int32, bytes: Object) => void;
  +getPendingByteCount: (operationId: CodegenTypes.Int32) => number;

  +generateIdentity: (commonName: string) => CodegenTypes.Int32;
  +describeCertificate: (certificatePem: string) => CodegenTypes.Int32;
  +exportPkcs12: (identity: Object, password: string) => CodegenTypes.Int32;
  +importPkcs12: (bytes: Object, password: string) => CodegenTypes.Int32;

  +createEncoder: () => CodegenTypes.Int32;
  +configureEncoder: (
    encoderId: CodegenTypes.Int32,
    bitrate: CodegenTypes.Int32,
    expectedLossPercent: CodegenTypes.Int32,
  ) => void;
  +encode: (encoderId: CodegenTypes.Int32, pcm: Object) => Object;

  +createDecoder: () => CodegenTypes.Int32;
  +decode: (
    decoderId: CodegenTypes.Int32,
    packet: Object,
    output: Object,
  ) => CodegenTypes.Int32;
  /** Uses the redundancy in `nextPacket`, or concealment if that is empty. */
  +recover: (
    decoderId: CodegenTypes.Int32,
    nextPacket: Object,
    output: Object,
    sampleCount: CodegenTypes.Int32,
  ) => CodegenTypes.Int32;

  /** Releases an operation, also a finished one, an encoder or a decoder. */
  +close: (id: CodegenTypes.Int32) => void;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('LeewardCore'): Spec);
