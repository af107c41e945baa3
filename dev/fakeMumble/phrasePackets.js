import {toByteArray} from 'base64-js';
import phrases from './phrases.json';

/** Synthesised phrases, each a list of 20 ms Opus packets. */
export const PHRASES = phrases.map(({packets}) =>
  packets.split(' ').map(packet => toByteArray(packet)),
);
