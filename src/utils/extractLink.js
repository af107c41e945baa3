import {removeInvisibleCharacters} from './address';
import CodedError from './CodedError';

const SCHEME_PATTERN = /([_~|*]{0,4})(mumble|leeward):\/\//i;
const LINE_END_PATTERN = /[\r\n<>]|\s\S*:\/\//;
const LINE_BREAK_PATTERN = /[\r\n][\s>]*/g;
// The last parameter that formatServerLink and formatProxyLink write.
const COMPLETE_LINK_PATTERN =
  /^\S*?[?&](version=\d\.\d\.\d|voice=(proxy|direct))/i;
const LAST_PARAMETER_PATTERN = /^.*[?&](title|version|fingerprint|voice)=/i;
const LINK_TERMINATOR_PATTERN = /[\s"“”«»`—、。，！？）」]/;
const SENTENCE_PUNCTUATION = ".,;:!?'’*…";
const OPENING_BRACKETS = {')': '(', ']': '[', '}': '{'};

const countOccurrences = (text, character) => text.split(character).length - 1;

/** Removes the final characters that are in `punctuation` or close a bracket opened before `text`. */
function trimPunctuation(text, punctuation) {
  const surplusCounts = {};
  for (const [closing, opening] of Object.entries(OPENING_BRACKETS)) {
    surplusCounts[closing] =
      countOccurrences(text, closing) - countOccurrences(text, opening);
  }
  let endIndex = text.length;
  while (endIndex > 0) {
    const character = text[endIndex - 1];
    if (surplusCounts[character] > 0) {
      surplusCounts[character]--;
    } else if (!punctuation.includes(character)) {
      break;
    }
    endIndex--;
  }
  return text.slice(0, endIndex);
}

/** Returns the first line of `text`, joined with the next ones if only together they hold a complete link. */
function getLinkLine(text) {
  const [line] = text.trimStart().split(LINE_END_PATTERN, 1);
  const unwrappedText = text.replace(LINE_BREAK_PATTERN, '').trimStart();
  const completeLink = COMPLETE_LINK_PATTERN.exec(unwrappedText)?.[0] ?? '';
  const isWrapped =
    completeLink.length > line.length && !completeLink.includes('://');
  return isWrapped ? completeLink : line;
}

/**
 * Returns the `scheme` and the `body` after it of the first link in `message`. White space ends the
 * link, except before its last parameter, where it can only be an unencoded space inside a name.
 */
export default function extractLink(message) {
  const text = removeInvisibleCharacters(message);
  const match = SCHEME_PATTERN.exec(text);
  if (!match) {
    throw new CodedError('notALink', 'text has no mumble or leeward link');
  }
  const [prefix, emphasisMarkers, scheme] = match;
  const line = getLinkLine(text.slice(match.index + prefix.length));
  const head = LAST_PARAMETER_PATTERN.exec(line)?.[0] ?? '';
  const [tail] = line.slice(head.length).split(LINK_TERMINATOR_PATTERN, 1);
  return {
    scheme: scheme.toLowerCase(),
    body: trimPunctuation(head + tail, SENTENCE_PUNCTUATION + emphasisMarkers),
  };
}
