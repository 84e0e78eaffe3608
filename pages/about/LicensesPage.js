import {Page} from '../../components/layout/Page';
import {ListRow} from '../../components/lists/ListRow';
import {SectionedList} from '../../components/lists/SectionedList';
import {Sheet} from '../../components/popups/Sheet';
import {usePopup} from '../../components/popups/usePopup';
import {AppText} from '../../components/text/AppText';
import licenses from '../../logic/about/licenses.json';
import {translate} from '../../logic/localization/translate';

function getLicenseText({license, paragraphIndexes}) {
  return paragraphIndexes.length > 0
    ? paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')
    : translate('about.noLicenseText', {license});
}

export function LicensesPage() {
  const popup = usePopup();

  return (
    <Page
      title={translate('about.licenses')}
      isScrollable={false}
      testID="licenses.page">
      <SectionedList
        sections={[
          {title: translate('about.libraries'), items: licenses.packages},
        ]}
        getKey={({name}) => name}
        renderRow={(item) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={() => popup.open(item)}
          />
        )}
      />
      {popup.isOpen && (
        <Sheet title={popup.value.name} onClose={popup.close}>
          <AppText variant="note" selectable>
            {getLicenseText(popup.value)}
          </AppText>
        </Sheet>
      )}
    </Page>
  );
}
