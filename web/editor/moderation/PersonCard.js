import {Chip} from '../../../components/buttons/Chip';
import {Avatar} from '../../../components/media/Avatar';
import {translate} from '../../../logic/localization/translate';
import {QueueCard} from './QueueCard';

/** A `QueueCard` about `person`, who is null without a public profile, and the `reason` of a report. */
export function PersonCard({
  person,
  fallbackName = translate('editor.reports.noProfile'),
  caption,
  reason,
  ...cardProps
}) {
  const name = person?.displayName ?? fallbackName;

  return (
    <QueueCard
      leading={<Avatar name={name} seed={person?.handle} />}
      title={name}
      details={[person && `@${person.handle}`, caption]}
      tag={
        <Chip
          icon="flag"
          color="accent"
          label={translate(`reports.reasons.${reason}`)}
        />
      }
      {...cardProps}
    />
  );
}
