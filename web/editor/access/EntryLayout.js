import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Landscape} from '../../../components/media/Landscape';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {useIsNarrow} from '../layout/useIsNarrow';

/** Lays out the screens before the editor opens: the illustration, and a column for `children`. */
export function EntryLayout({children}) {
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();

  return (
    <View style={[styles.page, {backgroundColor: colors.background}]}>
      <View style={styles.illustration}>
        <Landscape skyHeight="38%" />
        <AppText variant="brand" color="onPrimaryContainer" align="center">
          {translate('navigation.appName')}
        </AppText>
        <AppText variant="title" color="onPrimaryContainer" align="center">
          {translate('editor.name')}
        </AppText>
      </View>
      <View style={styles.column}>
        <View style={[styles.content, isNarrow && styles.narrowContent]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, flexDirection: 'row'},
  illustration: {flex: 1, paddingTop: 160, overflow: 'hidden'},
  column: {width: 480, maxWidth: '100%'},
  content: {
    flex: 1,
    maxHeight: 640,
    justifyContent: 'center',
    marginVertical: 'auto',
    paddingHorizontal: SPACING.xxxl,
  },
  narrowContent: {paddingHorizontal: SPACING.sm},
});
