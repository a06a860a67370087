import { screen } from '@testing-library/react-native';
import { FlatList, Platform, ScrollView } from 'react-native';
import { renderSpotDetail } from '../support/social';

beforeEach(() => jest.useFakeTimers());

test('on Android, rows stay attached outside the viewport, so their modals stay open', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderSpotDetail();
  await screen.findByLabelText('Add a comment');

  const scrollView = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);

  expect(scrollView.props.removeClippedSubviews).toBe(false);
});
