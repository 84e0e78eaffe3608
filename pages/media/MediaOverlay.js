import {StatusBar, StyleSheet, View} from 'react-native';
import {Portal, ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../../components/buttons/IconButton';
import {Row} from '../../components/layout/Row';
import {ModalView} from '../../components/popups/ModalView';
import {translate} from '../../logic/localization/translate';
import {SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {darkTheme} from '../../styles/theme';

/** Covers the screen, in the dark theme, with a close button and `header` above its children. */
export function MediaOverlay({label, header, onClose, testID, children}) {
  const insets = useSafeAreaInsets();

  return (
    <Portal>
      <ThemeProvider theme={darkTheme}>
        <StatusBar barStyle="light-content" />
        <ModalView
          label={label}
          onClose={onClose}
          style={[
            styles.overlay,
            {paddingTop: insets.top, paddingBottom: insets.bottom},
          ]}
          testID={testID}>
          <Row gap={0} style={styles.bar}>
            <IconButton
              icon="close"
              label={translate('common.close')}
              onPress={onClose}
            />
            <View style={styles.header}>{header}</View>
          </Row>
          {children}
        </ModalView>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: {backgroundColor: darkTheme.colors.scrim},
  bar: {padding: SPACING.sm},
  header: {flex: 1, alignItems: 'center', marginRight: TOUCH_TARGET},
});
