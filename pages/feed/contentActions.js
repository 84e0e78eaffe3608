import {translate} from '../../logic/localization/translate';

export function createEditAction(onPress) {
  return {icon: 'pencil-outline', label: translate('common.edit'), onPress};
}

/** Returns the `ActionSheet` action whose `onPress` opens the `RemovalSheet` of `textKey`. */
export function createRemoveAction(textKey, onPress) {
  return {
    icon: 'trash-can-outline',
    label: translate(`${textKey}.action`),
    isDestructive: true,
    onPress,
  };
}
