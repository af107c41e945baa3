import {PROFILE_NAMES} from '../../src/audio/capture/profiles';

export const PROFILE_CHOICES = [...PROFILE_NAMES, 'auto'];

/** Returns the member of `choices` that the option `--name` selects, ignoring letter case. */
export function parseChoice(name, text, choices) {
  const choice = text.trim().toLowerCase();
  if (!choices.includes(choice)) {
    throw new Error(`--${name} "${text}" is not one of ${choices.join(', ')}`);
  }
  return choice;
}
