import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {LinkedParagraphs} from '../../../components/text/LinkedParagraphs';
import {SPACING} from '../../../styles/metrics';

/** Renders a dated update or answer with an edit button if `onEdit` is given. */
export function NoteCard({
  heading,
  text,
  tone,
  color = 'onSurfaceVariant',
  editLabel,
  onEdit,
}) {
  return (
    <Card tone={tone}>
      <Row>
        <AppText variant="overline" color={color} style={styles.heading}>
          {heading}
        </AppText>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            label={editLabel}
            color={color}
            size={20}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </Row>
      {Boolean(text) && (
        <LinkedParagraphs variant="writing">{text}</LinkedParagraphs>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flex: 1},
  // The touch target extends into the card's padding.
  editButton: {margin: -SPACING.md},
});
