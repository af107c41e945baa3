import {getSubject} from '../../utils/aclRules';

const ICONS = {
  all: 'earth',
  auth: 'account-check',
  in: 'location-enter',
  out: 'location-exit',
  user: 'account',
  token: 'key',
  group: 'account-group',
  expression: 'code-braces',
};

/** Returns the `icon` and `title` that show whom an ACL entry applies to. */
export default function describeSubject(entry, t) {
  const {type, name} = getSubject(entry);
  return {icon: ICONS[type], title: t(`admin.subjects.${type}`, {name})};
}
