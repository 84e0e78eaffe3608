import {translate} from '../localization/translate';

/** Returns a caption of the given properties, such as "Bible study · 14 members · You are the Host". */
export function describeGroup({type, memberCount, role}) {
  return [
    type && translate(`groups.types.${type}`),
    memberCount && translate('groups.memberCount', {count: memberCount}),
    role && role !== 'member' && translate(`groups.ownRoles.${role}`),
  ]
    .filter(Boolean)
    .join('\u00a0· ');
}
