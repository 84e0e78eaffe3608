import {createContext} from 'react';

/** Replaces the variant's largest font scale for each `AppText` in an area that does not scroll. */
export const MaxFontScaleContext = createContext(null);
