import './support/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Outside the tests, because transforming every library can exceed the test timeout.
require('../../index');
const [appName, getComponent] = registerComponent.mock.lastCall;

test('index.js registers the name that the native projects start', () => {
  expect(appName).toBe('Hereabouts');
});

test('a first launch shows the sign-in screen', async () => {
  const PhoneApp = getComponent();
  render(<PhoneApp />);
  expect(
    await screen.findByRole(
      'button',
      { name: 'Send me a code' },
      { timeout: 20_000 },
    ),
  ).toBeOnTheScreen();
});
