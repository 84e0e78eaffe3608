import {ListRow} from '../../components/lists/ListRow';
import {ListSection} from '../../components/lists/ListSection';
import {translate} from '../../logic/localization/translate';

/** Renders `<textKey>.title`, then a row for each key of `icons` from its `title` and `caption`. */
export function FactSection({textKey, icons}) {
  return (
    <ListSection title={translate(`${textKey}.title`)}>
      {Object.entries(icons).map(([key, icon]) => (
        <ListRow
          key={key}
          icon={icon}
          title={translate(`${textKey}.${key}.title`)}
          subtitle={translate(`${textKey}.${key}.caption`)}
        />
      ))}
    </ListSection>
  );
}
