import {MAX_LABEL_LENGTH} from './schemas';

/** Cuts `text` to MAX_LABEL_LENGTH. Half a surrogate pair is dropped, because no link can encode it. */
export default function truncateLabel(text) {
  return text
    .trim()
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}
