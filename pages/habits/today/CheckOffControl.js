import {CheckButton} from '../../../components/buttons/CheckButton';
import {CounterRing} from '../../../components/buttons/CounterRing';
import {IconButton} from '../../../components/buttons/IconButton';
import {extendTestID} from '../../../components/extendTestID';
import {Row} from '../../../components/layout/Row';
import {translate} from '../../../logic/localization/translate';

/** Renders a checkbox for a target of 1, else a counter. Calls `onStep` with 1 or -1. */
export function CheckOffControl({name, day, onStep, testID}) {
  const {count, target, isDone} = day;
  const handlePress = () => onStep(isDone ? -1 : 1);

  if (target === 1) {
    return (
      <CheckButton
        isChecked={isDone}
        label={name}
        onPress={handlePress}
        testID={extendTestID(testID, 'checkButton')}
      />
    );
  }
  return (
    <Row gap={0}>
      {count > 0 && !isDone && (
        <IconButton
          icon="minus-circle-outline"
          size={22}
          color="onSurfaceVariant"
          label={translate('habits.counter.decrease', {name})}
          onPress={() => onStep(-1)}
          testID={extendTestID(testID, 'decreaseButton')}
        />
      )}
      <CounterRing
        count={count}
        target={target}
        label={translate(
          isDone ? 'habits.counter.complete' : 'habits.counter.increase',
          {name, count, target},
        )}
        onPress={handlePress}
        testID={extendTestID(testID, 'counter')}
      />
    </Row>
  );
}
