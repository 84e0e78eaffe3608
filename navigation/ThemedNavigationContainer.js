import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';

import {translate} from '../logic/localization/translate';
import {createNavigationTheme} from '../styles/navigationTheme';
import {createLinkConfig} from './linkConfig';

const LINK_PREFIXES = ['streamside://'];
const DOCUMENT_TITLE = {formatter: () => translate('navigation.appName')};

/** Provides the navigation theme and the deep links of `routes`. */
export function ThemedNavigationContainer({routes, ...containerProps}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={{prefixes: LINK_PREFIXES, config: createLinkConfig(routes)}}
      documentTitle={DOCUMENT_TITLE}
      {...containerProps}
    />
  );
}
