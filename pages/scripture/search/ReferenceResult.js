import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {IconTile} from '../../../components/media/IconTile';
import {AppText} from '../../../components/text/AppText';
import {usePassage} from '../../../data/bible';
import {PassageExcerpt} from '../PassageExcerpt';

/** Renders a typed reference. One that does not exist says why, and opens the nearest chapter. */
export function ReferenceResult({osis, onOpen}) {
  const passage = usePassage(osis);

  return (
    <Card onPress={() => onOpen(osis)}>
      <Row>
        <IconTile discipline="bible" />
        <AppText variant="subheadline" style={styles.label}>
          {passage.label}
        </AppText>
        <AppIcon name="chevron-right" size={22} color="outline" />
      </Row>
      <PassageExcerpt passage={passage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
});
