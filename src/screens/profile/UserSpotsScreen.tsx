import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../utils/routes';
import { UserSpotGrid } from './components/UserSpotGrid';

export function UserSpotsScreen({
  route,
}: ScreenProps<'UserSpots'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Spots" />
      <UserSpotGrid userId={route.params.userId} />
    </Screen>
  );
}
