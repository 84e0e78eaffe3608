import {Card} from '../../components/layout/Card';
import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListCard} from '../../components/lists/ListCard';
import {AppText} from '../../components/text/AppText';
import {TERMS_DATE} from '../../logic/account/consent';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';
import {ContactRow} from '../about/ContactRow';

/** Renders the document `name` of legal.json, with its sections in file order. */
export function LegalDocument({name}) {
  const {formatDate} = useFormatters();
  const {title, summary, sections} = translate(`legal.${name}`);

  return (
    <Page
      title={title}
      subtitle={translate('legal.updated', {date: formatDate(TERMS_DATE)})}
      testID={`${name}.page`}>
      <Card tone="hero">
        <AppText variant="overline" color="heroAccent">
          {translate('legal.summary')}
        </AppText>
        <AppText variant="writing" color="onHero">
          {summary}
        </AppText>
      </Card>
      {Object.entries(sections).map(([key, section]) => (
        <Card key={key}>
          <AppText variant="subheadline" role="heading" aria-level={2}>
            {section.title}
          </AppText>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
      <ListCard>
        {name === 'terms' && (
          <LinkRow
            routeName="Guidelines"
            icon="hand-heart-outline"
            title={translate('legal.guidelines.title')}
          />
        )}
        <ContactRow />
      </ListCard>
    </Page>
  );
}
