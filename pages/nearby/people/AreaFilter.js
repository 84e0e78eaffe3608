import {KM_PER_DEGREE} from '@streamside/functions/domain/mapGrid';
import {createSquareRegion} from '@streamside/functions/domain/mapRegions';

import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {translate} from '../../../logic/localization/translate';
import {AREA_SIZES_KM} from '../../../logic/nearby/presence';

/** Selects the size of `region` while no map is shown. */
export function AreaFilter({region, onChange}) {
  return (
    <SegmentedControl
      label={translate('nearby.filters.area')}
      options={AREA_SIZES_KM.map((sizeKm) => ({
        value: sizeKm,
        label: translate('nearby.filters.areaSize', {sizeKm}),
      }))}
      value={Math.round(region.latitudeDelta * KM_PER_DEGREE)}
      onChange={(sizeKm) => onChange(createSquareRegion(region, sizeKm))}
      testID="nearby.areaFilter"
    />
  );
}
