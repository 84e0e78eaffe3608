import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {SPACING} from '../../styles/metrics';
import {Card} from '../layout/Card';

/** Renders a card with an inset divider between its direct children. */
export function ListCard({style, children, ...cardProps}) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  divider: {marginHorizontal: SPACING.lg},
});
