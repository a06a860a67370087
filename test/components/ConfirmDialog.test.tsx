import { act, render, screen } from '@testing-library/react-native';
import Modal from 'react-native-modal';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { advanceTime } from '../support/interactions';

function renderDialog() {
  render(
    <ConfirmDialog
      title="Sign out?"
      description="You can sign in again."
      confirmLabel="Sign out"
      onClosed={() => {}}
    />,
  );
}

function getModalProps() {
  return screen.UNSAFE_getByType(Modal).props;
}

function pressBackdrop() {
  act(() => {
    getModalProps().onBackdropPress();
  });
}

beforeEach(() => jest.useFakeTimers());

test('a tap on the backdrop closes the dialog', async () => {
  renderDialog();
  await advanceTime(1000);

  pressBackdrop();

  expect(getModalProps().isVisible).toBe(false);
});

test('a tap on the backdrop is ignored while the dialog opens', () => {
  renderDialog();

  pressBackdrop();

  expect(getModalProps().isVisible).toBe(true);
});
