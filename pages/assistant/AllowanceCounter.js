import {StyleSheet} from 'react-native';

import {Chip} from '../../components/buttons/Chip';
import {translate} from '../../logic/localization/translate';

export function AllowanceCounter({status: {remainingCount, limit}}) {
  return (
    <Chip
      label={translate('assistant.allowance', {remainingCount, limit})}
      style={styles.counter}
      testID="assistant.allowance"
    />
  );
}

const styles = StyleSheet.create({counter: {maxWidth: '44%'}});
