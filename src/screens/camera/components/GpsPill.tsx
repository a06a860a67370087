import { useEffect, useReducer, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FIX_MAX_ACCURACY_M, FIX_MAX_AGE_MS } from '../../../config/limits';
import { useTheme } from '../../../styles/useTheme';
import { formatAccuracy } from '../../../utils/format';
import { isFixUsable } from '../fixRule';
import type { Gps, GpsProblem } from '../hooks/useGps';

const PROBLEM_LABELS: Record<GpsProblem, string> = {
  approximate: 'Precise location off',
  denied: 'No location access',
  mocked: 'Simulated location',
  not_requested: 'No location access',
  services_disabled: 'Location is off',
};

function describeGps({ latestFix, problem }: Gps): {
  label: string;
  color: 'danger' | 'photo' | 'success';
} {
  if (problem) {
    return { label: PROBLEM_LABELS[problem], color: 'danger' };
  }
  if (latestFix && isFixUsable(latestFix, Date.now())) {
    const label = `GPS ${formatAccuracy(latestFix.accuracyM)}`;
    return { label, color: 'success' };
  }
  if (latestFix && latestFix.accuracyM > FIX_MAX_ACCURACY_M) {
    const label = `Weak GPS ${formatAccuracy(latestFix.accuracyM)}`;
    return { label, color: 'photo' };
  }
  return { label: 'Finding GPS…', color: 'photo' };
}

export function GpsPill({ gps }: { gps: Gps }): ReactElement {
  const { tw } = useTheme();
  const [, forceRender] = useReducer(count => count + 1, 0);
  const fixTime = gps.latestFix?.timestamp;

  // When the signal is lost, no event reports that the last fix has gone stale.
  useEffect(() => {
    if (fixTime !== undefined) {
      const remainingMs = fixTime + FIX_MAX_AGE_MS - Date.now();
      const timer = setTimeout(forceRender, remainingMs + 1);
      return () => clearTimeout(timer);
    }
  }, [fixTime]);

  const { label, color } = describeGps(gps);
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-2 px-3.5 py-2 rounded-[17px] bg-scrim`}
    >
      <View style={tw`w-2 h-2 rounded-full bg-${color}`} />
      <AppText
        variant="caption"
        weight="semibold"
        color="white"
        style={tw`shrink`}
      >
        {label}
      </AppText>
    </View>
  );
}
