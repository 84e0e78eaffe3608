import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {Sheet} from '../../../components/popups/Sheet';
import {translate} from '../../../logic/localization/translate';

const PERCENT_RANGE = {min: 80, max: 160, step: 10};

export function TextSizeSheet({value, onChange, ...sheetProps}) {
  return (
    <Sheet
      title={translate('scripture.reader.textSize')}
      testID="textSizeSheet"
      {...sheetProps}>
      <Card>
        <Stepper
          label={translate('scripture.reader.bibleText')}
          value={value}
          valueLabel={translate('scripture.reader.percentage', {value})}
          onChange={onChange}
          {...PERCENT_RANGE}
        />
      </Card>
    </Sheet>
  );
}
