import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, TOUCH_TARGET} from '../../../styles/metrics';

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

export function EditorToolbar({formats, onToggleFormat, onInsert}) {
  return (
    <Card
      role="toolbar"
      aria-label={translate('journal.formats.toolbar')}
      style={styles.toolbar}>
      {onInsert && (
        <IconButton
          icon="plus"
          variant="primary"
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
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 0,
    padding: PADDING,
    // On a narrow screen it extends into the page's margins.
    alignSelf: 'center',
    width: '100%',
    minWidth: (FORMATS.length + 1) * TOUCH_TARGET + 2 * PADDING,
    borderRadius: RADIUS.pill,
  },
});
