import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {HelplineList} from './HelplineList';
import {useHelplines} from './useHelplines';

export function HelpCard({topics}) {
  const helplines = useHelplines(topics);

  return (
    <Card tone="hero" testID="assistant.helpCard">
      <AppText
        variant="subheadline"
        color="onHero"
        role="heading"
        aria-level={2}>
        {translate('assistant.help.title')}
      </AppText>
      <AppText variant="bodySmall" color="onHero">
        {translate('assistant.help.message')}
      </AppText>
      <HelplineList helplines={helplines} />
    </Card>
  );
}
