import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Avatar } from '../../src/components/Avatar';

const HIDDEN = { includeHiddenElements: true };

test.each([
  ['Ana', 'A'],
  ['nia  brooks jr', 'NB'],
  ['🦢 Lake', '🦢L'],
])('without a photo, "%s" shows as %s', (name, initials) => {
  render(<Avatar photoUrl={null} name={name} size={48} />);

  expect(screen.getByText(initials, HIDDEN)).toBeOnTheScreen();
});

test('the initials replace a photo that fails to load', () => {
  render(<Avatar photoUrl="photo.jpg" name="Nia Brooks" size={48} />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText('NB', HIDDEN)).toBeOnTheScreen();
});
