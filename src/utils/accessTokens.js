/** The server compares tokens without regard to letter case. */
export const omitToken = (tokens, token) =>
  tokens.filter(other => other.toLowerCase() !== token.toLowerCase());

export const appendToken = (tokens, token) => [
  ...omitToken(tokens, token),
  token,
];
