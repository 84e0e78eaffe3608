import {useNavigation} from '@react-navigation/native';

import {Page} from '../../components/layout/Page';
import {EmptyState} from '../../components/states/EmptyState';
import {translate} from '../../logic/localization/translate';

export function ChangeResultPage(stateProps) {
  const navigation = useNavigation();

  return (
    <Page testID="changeResult.page">
      <EmptyState
        actionLabel={translate('common.done')}
        onAction={navigation.goBack}
        {...stateProps}
      />
    </Page>
  );
}
