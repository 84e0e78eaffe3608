import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';

export function NoGroupsState({onCreate}) {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="account-group-outline"
      title={translate('groups.list.emptyTitle')}
      message={translate('groups.list.emptyMessage')}
      actionLabel={translate('groups.list.start')}
      actionVariant="tonal"
      onAction={onCreate}>
      <Button
        label={translate('groups.list.join')}
        onPress={() => navigation.navigate('JoinGroup')}
        style={styles.joinButton}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  joinButton: {marginTop: SPACING.sm},
});
