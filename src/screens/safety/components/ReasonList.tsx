import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { ReasonCode } from '../../../api/reports';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import { REPORT_REASONS } from '../reportReasons';

const REASON_CODES = Object.keys(REPORT_REASONS) as ReasonCode[];

export function ReasonList({
  onSelect,
}: {
  onSelect(reasonCode: ReasonCode): void;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <ScrollView contentContainerStyle={tw`px-5`}>
      {REASON_CODES.map(reasonCode => {
        const { icon, label, description } = REPORT_REASONS[reasonCode];
        return (
          <Touchable
            key={reasonCode}
            accessibilityHint={description}
            onPress={() => onSelect(reasonCode)}
            style={tw`flex-row items-center gap-3.5 min-h-13 py-1.5 pr-1.5`}
          >
            <Icon name={icon} size={22} />
            <AppText weight="medium" style={tw`flex-1`}>
              {label}
            </AppText>
            <Icon name="chevron-right" size={22} color="foreground-muted" />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
