import * as z from 'zod';

const MAX_NAME_LENGTH = 100;
const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
const CHARACTERS = {'&amp;': '&', '&lt;': '<', '&gt;': '>'};
const PLAIN_MARKUP_PATTERN = /&(amp|lt|gt);|<br ?\/?>/g;

const createIntegerSchema = (pattern, message) =>
  z.string().trim().regex(pattern, message).transform(Number);

export const channelFormSchema = z.object({
  parentId: z.int().nullable(),
  name: z
    .string()
    .trim()
    .min(1, 'admin.channel.nameInvalid')
    .max(MAX_NAME_LENGTH, 'admin.channel.nameInvalid'),
  description: z.string(),
  maxUsers: createIntegerSchema(/^\d{0,6}$/, 'admin.channel.maxUsersInvalid'),
  position: createIntegerSchema(
    /^(-?\d{1,9})?$/,
    'admin.channel.positionInvalid',
  ),
  isTemporary: z.boolean(),
});

/** A formatted description is edited as HTML, so that no formatting is lost; any other as plain text. */
export const hasFormatting = html =>
  /<|&#?\w+;/.test(html.replace(PLAIN_MARKUP_PATTERN, ''));

export function getChannelFormValues(channel) {
  const {parentId, name, description, maxUsers, position, isTemporary} =
    channel;
  return {
    parentId,
    name,
    description: hasFormatting(description)
      ? description
      : description.replace(
          PLAIN_MARKUP_PATTERN,
          markup => CHARACTERS[markup] ?? '\n',
        ),
    maxUsers: maxUsers ? String(maxUsers) : '',
    position: position ? String(position) : '',
    isTemporary,
  };
}

/** Returns the parsed form `values` as the protocol's fields. */
export function getChannelFields(values, channel) {
  const description = hasFormatting(channel.description)
    ? values.description
    : values.description.replace(
        /[&<>\n]/g,
        character => ENTITIES[character] ?? '<br />',
      );
  return {...values, description};
}
