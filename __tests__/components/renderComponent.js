import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {PaperProvider} from 'react-native-paper';
import {SnackbarProvider} from '../../components/popups/SnackbarProvider';
import {screenReader} from '../../services/native/screenReader';
import {ServicesContext} from '../../services/ServicesContext';
import {lightTheme} from '../../styles/theme';

/** Renders `element` inside the providers that shared components require. */
export function renderComponent(element, {services, initialState} = {}) {
  return render(
    <ServicesContext value={{screenReader, ...services}}>
      <PaperProvider theme={lightTheme}>
        <SnackbarProvider>
          <NavigationContainer initialState={initialState}>
            {element}
          </NavigationContainer>
        </SnackbarProvider>
      </PaperProvider>
    </ServicesContext>,
  );
}
