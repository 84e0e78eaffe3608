import {Chip} from '../../../../components/buttons/Chip';
import {ListRow} from '../../../../components/lists/ListRow';
import {IconTile} from '../../../../components/media/IconTile';
import {translate} from '../../../../logic/localization/translate';
import {useFormatters} from '../../../../services/useFormatters';
import {useIsNarrow} from '../../layout/useIsNarrow';
import {formatContentTitle, getNewestFields} from '../contentItems';

const STATUS_CHIPS = {
  published: {icon: 'check', tone: 'tonal'},
  changed: {icon: 'pencil-outline', tone: 'tonal'},
  draft: {icon: 'pencil-outline', tone: 'surface'},
  unsaved: {
    icon: 'content-save-alert-outline',
    tone: 'surface',
    color: 'accent',
  },
};

function listDetails({collection, fields, formatDate}) {
  switch (collection) {
    case 'devotionals':
      return [
        fields.passageRef,
        fields.date ? formatDate(fields.date) : translate('editor.date.none'),
      ];
    case 'challenges':
      return [translate('editor.tasks.count', {count: fields.tasks.length})];
    case 'libraryItems':
      return [translate(`library.item.${fields.type}`)];
    default:
      return [fields.verseRef];
  }
}

export function ContentRow({item, onPress}) {
  const {formatDate} = useFormatters();
  const fields = getNewestFields(item);
  const status = item.unsavedWork ? 'unsaved' : item.status;
  const statusLabel = translate(`editor.statuses.${status}.label`);
  const isNarrow = useIsNarrow();
  const details = [
    isNarrow && statusLabel,
    translate(`disciplines.${fields.discipline}.shortName`),
    ...listDetails({collection: item.collection, fields, formatDate}),
  ];

  return (
    <ListRow
      leading={<IconTile discipline={fields.discipline} />}
      title={formatContentTitle(fields)}
      subtitle={details.filter(Boolean).join(' · ')}
      indicator={
        !isNarrow && <Chip label={statusLabel} {...STATUS_CHIPS[status]} />
      }
      onPress={onPress}
      testID="editor.row"
    />
  );
}
