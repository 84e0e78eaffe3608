import {createStackNavigator} from '@react-navigation/stack';
import {screen, userEvent} from '@testing-library/react-native';
import {useRef} from 'react';
import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {DiscardGuard} from '../../components/popups/DiscardGuard';
import {renderComponent} from './renderComponent';

const Stack = createStackNavigator();

function ListPage() {
  return <Page title="List" isTabRoot />;
}

function EditorPage({navigation, route}) {
  const guardRef = useRef(null);

  function saveAndExit() {
    guardRef.current.allowExit();
    navigation.goBack();
  }

  return (
    <Page title="Editor" footer={<Button label="Save" onPress={saveAndExit} />}>
      <DiscardGuard
        ref={guardRef}
        hasUnsavedChanges={route.params.hasUnsavedChanges}
      />
    </Page>
  );
}

function renderEditor(params) {
  renderComponent(
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
      <Stack.Screen name="List" component={ListPage} />
      <Stack.Screen name="Editor" component={EditorPage} />
    </Stack.Navigator>,
    {initialState: {routes: [{name: 'List'}, {name: 'Editor', params}]}},
  );
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

async function expectPage(name) {
  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
}

test('Back leaves a page without unsaved changes', async () => {
  renderEditor({hasUnsavedChanges: false});

  await pressButton('Back');

  await expectPage('List');
});

test.each([
  ['Keep editing', 'Editor'],
  ['Discard', 'List'],
])('%s ends on the %s page', async (buttonName, expectedTitle) => {
  renderEditor({hasUnsavedChanges: true});

  await pressButton('Back');
  await pressButton(buttonName);

  await expectPage(expectedTitle);
});

test('allowExit leaves without a confirmation', async () => {
  renderEditor({hasUnsavedChanges: true});

  await pressButton('Save');

  await expectPage('List');
});
