import {StyleSheet} from 'react-native';
import {Divider, useTheme} from 'react-native-paper';

import {Row} from '../../components/layout/Row';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';

/** Separates a form from another way to sign in. */
export function AlternativeDivider() {
  const {colors} = useTheme();
  const lineStyle = [styles.line, {backgroundColor: colors.primaryContainer}];

  return (
    <Row>
      <Divider bold style={lineStyle} />
      <AppText variant="caption">{translate('account.or')}</AppText>
      <Divider bold style={lineStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {flex: 1},
});
