import * as z from 'zod';
import CodedError from '../utils/CodedError';

const FORMAT_VERSION = 1;

const versionedSchema = z.object({version: z.int()});
const documentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  records: z.array(z.unknown()),
});

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns `values` parsed by `schema`, or throws `invalidRecord`. */
export function validateRecord(schema, values) {
  const {success, data, error} = schema.safeParse(values);
  if (!success) {
    throw new CodedError('invalidRecord', z.prettifyError(error), {
      issues: error.issues,
    });
  }
  return data;
}

export const encodeDocument = records =>
  JSON.stringify({version: FORMAT_VERSION, records});

/**
 * Splits a stored document into valid `records` and `unreadableRecords`, which
 * the caller writes back verbatim. Text that is not a document becomes one
 * unreadable record. Throws for a document of a later format version.
 */
export function decodeDocument(text, schema) {
  const records = [];
  const unreadableRecords = [];
  if (text === null) {
    return {records, unreadableRecords};
  }
  const json = parseJson(text);
  const version = versionedSchema.safeParse(json).data?.version;
  if (version > FORMAT_VERSION) {
    throw new RangeError(
      `version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  const document = documentSchema.safeParse(json);
  if (!document.success) {
    return {records, unreadableRecords: [text]};
  }
  for (const storedRecord of document.data.records) {
    const {success, data} = schema.safeParse(storedRecord);
    if (success) {
      records.push(data);
    } else {
      unreadableRecords.push(storedRecord);
    }
  }
  return {records, unreadableRecords};
}
