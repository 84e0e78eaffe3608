import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../../styles/metrics';

const PADDING = 3;

// `name` is a key of the input's state event, and `command` one of its methods.
const FORMATS = [
  {name: 'bold', command: 'toggleBold', icon: 'format-bold'},
  {name: 'italic', command: 'toggleItalic', icon: 'format-italic'},
  {name: 'h2', command: 'toggleH2', icon: 'format-size'},
  {
    name: 'unorderedList',
    command: 'toggleUnorderedList',
    icon: 'format-list-bulleted',
  },
  {
    name: 'orderedList',
    command: 'toggleOrderedList',
    icon: 'format-list-numbered',
  },
  {name: 'blockQuote', command: 'toggleBlockQuote', icon: 'format-quote-close'},
];

const PILL_INSERT_PROPS = {icon: 'plus', variant: 'primary'};
const FLAT_INSERT_PROPS = {icon: 'plus-circle', color: 'primary', size: 30};
const BUTTONS_WIDTH = (FORMATS.length + 1) * TOUCH_TARGET;
const MIN_PILL_WINDOW_WIDTH = BUTTONS_WIDTH + 2 * (PADDING + SPACING.lg);

/** Renders the buttons in a pill, or without one in a window whose margins leave no room for it. */
export function EditorToolbar({formats, onToggleFormat, onInsert}) {
  const hasPill = useWindowDimensions().width >= MIN_PILL_WINDOW_WIDTH;
  const Container = hasPill ? Card : View;

  return (
    <Container
      role="toolbar"
      aria-label={translate('journal.formats.toolbar')}
      style={[styles.toolbar, hasPill ? styles.pill : styles.flat]}>
      {onInsert && (
        <IconButton
          {...(hasPill ? PILL_INSERT_PROPS : FLAT_INSERT_PROPS)}
          label={translate('journal.insert.title')}
          onPress={onInsert}
          testID="journalEditor.insertButton"
        />
      )}
      {FORMATS.map(({name, command, icon}) => (
        <IconButton
          key={name}
          role="switch"
          aria-checked={Boolean(formats[name]?.isActive)}
          icon={icon}
          variant={formats[name]?.isActive ? 'tonal' : 'plain'}
          label={translate(`journal.formats.${name}`)}
          isDisabled={formats[name]?.isBlocking}
          onPress={() => onToggleFormat(command)}
        />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', justifyContent: 'space-between', gap: 0},
  pill: {padding: PADDING, borderRadius: RADIUS.pill},
  flat: {alignSelf: 'center', width: '100%', minWidth: BUTTONS_WIDTH},
});
