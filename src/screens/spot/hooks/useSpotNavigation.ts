import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { Spot } from '../../../api/spotDetail';
import { useOpenTab } from '../../../hooks/useOpenTab';
import type { RootNavigation } from '../../../utils/routes';

/** Runs `navigate` once the sheet around the spot has closed, or at once outside a sheet. */
export const LeaveSpotContext = createContext((navigate: () => void) =>
  navigate(),
);

interface SpotNavigation {
  openProfile(userId: string): void;
  showOnMap(spot: Spot): void;
}

export function useSpotNavigation(): SpotNavigation {
  const navigation = useNavigation<RootNavigation>();
  const openTab = useOpenTab();
  const leaveSpot = useContext(LeaveSpotContext);
  return {
    openProfile: userId =>
      leaveSpot(() => navigation.push('UserProfile', { userId })),
    showOnMap: ({ lat, lng, createdAt }) =>
      leaveSpot(() =>
        openTab({ screen: 'Map', params: { focus: { lat, lng, createdAt } } }),
      ),
  };
}
