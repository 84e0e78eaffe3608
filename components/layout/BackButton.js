import {useNavigation} from '@react-navigation/native';
import {translate} from '../../logic/localization/translate';
import {IconButton} from '../buttons/IconButton';

/** Renders the header button that calls `onBack`, or else navigates back. */
export function BackButton({isClose, onBack, testID}) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-left'}
      label={isClose ? translate('common.close') : translate('common.back')}
      size={28}
      onPress={onBack ?? (() => navigation.goBack())}
      testID={testID}
    />
  );
}
