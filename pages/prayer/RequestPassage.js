import {StyleSheet} from 'react-native';

import {IconButton} from '../../components/buttons/IconButton';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {AppIcon} from '../../components/media/AppIcon';
import {LinkedText} from '../../components/text/LinkedText';
import {usePassage} from '../../data/bible';
import {translate} from '../../logic/localization/translate';
import {DISCIPLINE_ICONS} from '../../styles/disciplineIcons';
import {SPACING} from '../../styles/metrics';
import {PassageText} from '../scripture/PassageText';

/** Renders the passage that a request started from, with a remove button if `onRemove` is given. */
export function RequestPassage({osis, onRemove}) {
  const passage = usePassage(osis);

  return (
    <Card testID="prayer.passage">
      <Row gap={SPACING.sm}>
        <AppIcon name={DISCIPLINE_ICONS.bible} size={18} color="primary" />
        <LinkedText variant="label" color="primary" style={styles.reference}>
          {translate('prayer.passage', {
            reference: passage.label,
            translation: passage.translation.toUpperCase(),
          })}
        </LinkedText>
        {onRemove && (
          <IconButton
            icon="close"
            label={translate('prayer.editor.removePassage')}
            color="onSurfaceVariant"
            size={20}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Row>
      <PassageText passage={passage} variant="writing" />
    </Card>
  );
}

const styles = StyleSheet.create({
  reference: {flex: 1},
  removeButton: {margin: -SPACING.md},
});
