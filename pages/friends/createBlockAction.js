import {translate} from '../../logic/localization/translate';

/** Returns the `ActionSheet` action whose `onPress` opens a `BlockSheet`. */
export function createBlockAction(onPress) {
  return {
    icon: 'account-cancel-outline',
    label: translate('friends.blockUser.action'),
    isDestructive: true,
    onPress,
    testID: 'blockAction',
  };
}
