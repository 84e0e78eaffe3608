import {translate} from '../../logic/localization/translate';

export function createEditAction(onPress) {
  return {icon: 'pencil-outline', label: translate('common.edit'), onPress};
}

/** Returns the `ActionSheet` action whose `onPress` opens the confirmation at `feed.<textKey>`. */
export function createRemoveAction(textKey, onPress) {
  return {
    icon: 'trash-can-outline',
    label: translate(`feed.${textKey}.confirm`),
    isDestructive: true,
    onPress,
  };
}
