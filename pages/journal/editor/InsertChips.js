import {StyleSheet} from 'react-native';

import {Chip} from '../../../components/buttons/Chip';
import {Row} from '../../../components/layout/Row';
import {SPACING} from '../../../styles/metrics';

/** Offers the ways to start an empty entry. */
export function InsertChips({actions}) {
  return (
    <Row gap={SPACING.sm} isWrapping style={styles.chips}>
      {actions.map((action) => (
        <Chip key={action.label} color="primary" {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: 0, marginBottom: -SPACING.md},
});
