import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListCard} from '../../components/lists/ListCard';
import {CoverCard} from '../../components/media/CoverCard';
import {translate} from '../../logic/localization/translate';
import {version} from '../../package.json';
import {FactSection} from '../ownData/FactSection';
import {ContactRow} from './ContactRow';

const BIBLE_ICONS = {web: 'book-open-page-variant-outline', kjv: 'book-cross'};
const CREDIT_ICONS = {
  content: 'creation-outline',
  fonts: 'format-font',
  geography: 'earth',
};

export function AboutPage() {
  return (
    <Page title={translate('about.title')} testID="about.page">
      <CoverCard
        overline={translate('about.version', {version})}
        title={translate('navigation.appName')}
        caption={translate('account.welcome.tagline')}
      />
      <ListCard>
        <ContactRow />
        <LinkRow
          routeName="Licenses"
          icon="code-tags"
          title={translate('about.licenses')}
        />
      </ListCard>
      <FactSection textKey="about.bibles" icons={BIBLE_ICONS} />
      <FactSection textKey="about.credits" icons={CREDIT_ICONS} />
    </Page>
  );
}
