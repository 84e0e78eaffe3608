import {Keyboard, StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {usePopup} from '../../../components/popups/usePopup';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {HelpSheet} from './HelpSheet';

/** Opens the helplines from a card if `isUrgent`, and otherwise from a text button. */
export function HelpPrompt({isUrgent}) {
  const sheet = usePopup();
  const label = translate('assistant.help.open');

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <>
      {isUrgent ? (
        <Card
          tone="hero"
          onPress={openSheet}
          style={styles.card}
          testID="assistant.helpPrompt">
          <Row>
            <AppIcon name="lifebuoy" color="heroAccent" />
            <View style={styles.texts}>
              <AppText variant="note" color="onHero" role="alert">
                {translate('assistant.help.title')}
              </AppText>
              <AppText variant="bodyStrong" color="heroAccent">
                {label}
              </AppText>
            </View>
            <AppIcon name="chevron-right" color="onHero" />
          </Row>
        </Card>
      ) : (
        <Button
          variant="text"
          isCompact
          icon="lifebuoy"
          label={label}
          onPress={openSheet}
          style={styles.button}
        />
      )}
      {sheet.isOpen && <HelpSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.md},
  button: {marginTop: -SPACING.xs},
  texts: {flex: 1},
});
