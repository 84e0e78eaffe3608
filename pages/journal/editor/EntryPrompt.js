import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {LinkedText} from '../../../components/text/LinkedText';
import {translate} from '../../../logic/localization/translate';
import {FONT_FAMILIES} from '../../../styles/fonts';
import {RADIUS, SPACING} from '../../../styles/metrics';

export function EntryPrompt({text, onRemove}) {
  return (
    <Card tone="accent" style={styles.card} testID="journalEditor.prompt">
      <LinkedText variant="writing" style={styles.text} linkColor="accent">
        {text}
      </LinkedText>
      <IconButton
        icon="close"
        size={18}
        color="accent"
        label={translate('journal.editor.removePrompt')}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  text: {
    flex: 1,
    padding: SPACING.md,
    paddingRight: 0,
    fontFamily: FONT_FAMILIES.serifItalic,
  },
});
