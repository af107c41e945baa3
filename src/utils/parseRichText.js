import {Parser} from 'htmlparser2';

export const MAX_MARKUP_LENGTH = 16000;

const OPENABLE_URL_PATTERN = /^(https?:\/\/|mumble:\/\/|mailto:)/i;
const BARE_URL_PATTERN = /((?:https?|mumble):\/\/[^\s<>"]*[^\s<>".,;:!?)])/i;
const DATA_URL_PATTERN = /(["'])data:[^"']*\1/gi;
const BLOCK_TAG_PATTERN =
  /^(p|div|li|tr|ul|ol|table|blockquote|pre|hr|h[1-6])$/;
const BOLD_TAG_PATTERN = /^(b|strong|th|h[1-6])$/;
const HIDDEN_TAG_PATTERN = /^(head|script|style|title)$/;

function getElementStyle(parentStyle, tagName, {href = ''}) {
  const isLink = tagName === 'a' && OPENABLE_URL_PATTERN.test(href.trim());
  return {
    isBold: parentStyle.isBold || BOLD_TAG_PATTERN.test(tagName),
    isHidden: parentStyle.isHidden || HIDDEN_TAG_PATTERN.test(tagName),
    url: isLink ? href.trim() : parentStyle.url,
  };
}

function splitAtBareUrls(span) {
  if (span.url) {
    return [span];
  }
  // `split` puts the captured URLs at the odd indexes.
  return span.text
    .split(BARE_URL_PATTERN)
    .map((text, index) => ({...span, text, url: index % 2 ? text : null}))
    .filter(part => part.text);
}

/**
 * Reduces untrusted HTML to spans of `{text, isBold, url}`. Images and all other
 * markup are dropped, and `url` is only ever an http, https, mailto or mumble link.
 */
export default function parseRichText(html) {
  const spans = [];
  const styleStack = [{isBold: false, isHidden: false, url: null}];
  // White space is held back until more text follows, which trims both ends.
  let separator = '';

  function appendSpan(text, {isBold, url}) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.isBold === isBold && lastSpan.url === url) {
      lastSpan.text += text;
    } else {
      spans.push({text, isBold, url});
    }
  }

  function appendText(text) {
    const style = styleStack.at(-1);
    if (style.isHidden) {
      return;
    }
    for (const token of text.split(/(\s+)/).filter(Boolean)) {
      if (!token.trim()) {
        separator ||= ' ';
        continue;
      }
      const lastSpan = spans.at(-1);
      if (separator && lastSpan) {
        const url = lastSpan.url === style.url ? style.url : null;
        appendSpan(separator, {isBold: lastSpan.isBold, url});
      }
      separator = '';
      appendSpan(token, style);
    }
  }

  function breakLine() {
    separator = separator.includes('\n') ? separator : '\n';
  }

  new Parser({
    ontext: appendText,
    onopentag(tagName, attributes) {
      styleStack.push(getElementStyle(styleStack.at(-1), tagName, attributes));
      if (tagName === 'br') {
        separator = separator.includes('\n') ? '\n\n' : '\n';
      } else if (BLOCK_TAG_PATTERN.test(tagName)) {
        breakLine();
      }
      if (tagName === 'li') {
        appendText('• ');
      }
    },
    onclosetag(tagName) {
      if (styleStack.length > 1) {
        styleStack.pop();
      }
      if (BLOCK_TAG_PATTERN.test(tagName)) {
        breakLine();
      } else if (tagName === 'td' || tagName === 'th') {
        appendText(' ');
      }
    },
  }).end(html.replace(DATA_URL_PATTERN, '""').slice(0, MAX_MARKUP_LENGTH));

  return spans.flatMap(splitAtBareUrls);
}
