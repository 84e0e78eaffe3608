import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {applyOpacity} from '../../../styles/colors';
import {SPACING} from '../../../styles/metrics';

export function UnreadSeparator({count}) {
  const {colors} = useTheme();
  const lineStyle = [
    styles.line,
    {backgroundColor: applyOpacity(colors.primary, 0.45)},
  ];

  return (
    <Row style={styles.separator} testID="chat.unreadSeparator">
      <View style={lineStyle} />
      <AppText variant="captionStrong" color="primary">
        {translate('chat.newMessages', {count, countText: count})}
      </AppText>
      <View style={lineStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: {paddingTop: SPACING.md},
  line: {flex: 1, height: 1},
});
