import {LinkedText} from '../../components/text/LinkedText';

/** Renders the first lines of a request's `title` and optional `details` inside a pressable card. */
export function RequestExcerpt({title, details}) {
  return (
    <>
      <LinkedText variant="subheadline" numberOfLines={3} isInButton>
        {title}
      </LinkedText>
      {Boolean(details) && (
        <LinkedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={2}
          isInButton>
          {details}
        </LinkedText>
      )}
    </>
  );
}
