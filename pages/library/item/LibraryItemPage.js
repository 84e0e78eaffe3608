import {IconButton} from '../../../components/buttons/IconButton';
import {Page} from '../../../components/layout/Page';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {useLibraryItem} from '../../../data/libraryItems';
import {isHttpsUrl} from '../../../logic/library/addresses';
import {translate} from '../../../logic/localization/translate';
import {LibraryGate} from '../LibraryGate';
import {LibraryItemContent} from './LibraryItemContent';
import {useOpenWebsite} from './useOpenWebsite';

export function LibraryItemPage({route}) {
  const {data: item} = useLibraryItem(route.params.itemId);
  const openWebsite = useOpenWebsite();

  if (!item) {
    return (
      <Page>
        {item === null && (
          <LibraryGate>
            <UnavailableState />
          </LibraryGate>
        )}
      </Page>
    );
  }
  return (
    <Page
      title={translate(`library.item.${item.type}`)}
      isScrollable={false}
      actions={
        isHttpsUrl(item.url) && (
          <IconButton
            icon="open-in-new"
            label={translate('library.item.openInBrowser')}
            onPress={() => openWebsite(item.url)}
            testID="libraryItem.browserButton"
          />
        )
      }
      testID="libraryItem.page">
      <LibraryItemContent key={item.id} item={item} />
    </Page>
  );
}
