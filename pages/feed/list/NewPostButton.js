import {useNavigation} from '@react-navigation/native';

import {FloatingButton} from '../../../components/buttons/FloatingButton';
import {translate} from '../../../logic/localization/translate';

export function NewPostButton({groupId, kind = 'post'}) {
  const navigation = useNavigation();
  return (
    <FloatingButton
      icon={kind === 'post' ? 'pencil-outline' : 'plus'}
      label={translate(`feed.${kind}.add`)}
      onPress={() => navigation.navigate('PostEditor', {groupId, kind})}
      testID={`feed.${kind}.addButton`}
    />
  );
}
