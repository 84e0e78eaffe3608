import {ScrollView} from 'react-native';

import {Chip} from '../../../components/buttons/Chip';
import {getPagePadding} from '../../../components/layout/getPagePadding';
import {Row} from '../../../components/layout/Row';
import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';

export function SearchIntroduction({onSelect}) {
  const examples = Object.values(translate('scripture.search.examples'));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={getPagePadding({hasFloatingButton: false})}>
      <EmptyState
        icon="book-search-outline"
        title={translate('scripture.search.introTitle')}
        message={translate('scripture.search.introMessage')}>
        <Row gap={SPACING.xs} justify="center" isWrapping>
          {examples.map((example) => (
            <Chip
              key={example}
              label={example}
              tone="inset"
              onPress={() => onSelect(example)}
            />
          ))}
        </Row>
      </EmptyState>
    </ScrollView>
  );
}
