import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {SPACING} from '../../../styles/metrics';
import {useMessageTimes} from '../useMessageTimes';

export function DaySeparator({instant}) {
  const {formatDay} = useMessageTimes();
  return (
    <AppText
      variant="captionStrong"
      color="onSurfaceVariant"
      align="center"
      role="heading"
      aria-level={2}
      style={styles.day}>
      {formatDay(instant)}
    </AppText>
  );
}

const styles = StyleSheet.create({day: {paddingTop: SPACING.lg}});
