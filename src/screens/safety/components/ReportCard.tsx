import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Report, SubjectType } from '../../../api/reports';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import type { ColorName } from '../../../styles/theme';
import { useTheme } from '../../../styles/useTheme';
import { formatAge } from '../../../utils/format';
import { isolateDirection } from '../../../utils/text';
import { REPORT_REASONS } from '../reportReasons';

const SUBJECT_LABELS: Record<SubjectType, string> = {
  spot: 'Spot',
  comment: 'Comment',
  user: 'Account',
};

const OUTCOMES: Record<
  Report['outcome'],
  { icon: IconName; color: ColorName; text: string }
> = {
  pending: {
    icon: 'clock-outline',
    color: 'accent-foreground',
    text: 'Waiting for review',
  },
  content_removed: {
    icon: 'check-circle-outline',
    color: 'success',
    text: 'We removed it',
  },
  user_suspended: {
    icon: 'check-circle-outline',
    color: 'success',
    text: 'We suspended the account',
  },
  no_violation: {
    icon: 'information-outline',
    color: 'foreground-muted',
    text: "We found that it doesn't break the rules",
  },
};

function describeSubject({ subjectType, subjectHandle }: Report): string {
  const label = SUBJECT_LABELS[subjectType];
  if (!subjectHandle) {
    return label;
  }
  return `${label} ${subjectType === 'user' ? '' : 'by '}@${subjectHandle}`;
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { tw } = useTheme();
  const reason = REPORT_REASONS[report.reasonCode];
  const outcome = OUTCOMES[report.outcome];
  const quote = report.subjectType === 'user' ? null : report.subjectText;
  return (
    <View
      accessible
      role="article"
      style={tw`gap-3 mx-5 mt-3 p-4 rounded-media bg-surface-secondary`}
    >
      <View style={tw`flex-row gap-3`}>
        <Icon name={reason.icon} size={22} />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText weight="semibold">{reason.label}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {describeSubject(report)}
          </AppText>
          {quote ? (
            <AppText numberOfLines={2} style={tw`mt-1`}>
              “{isolateDirection(quote)}”
            </AppText>
          ) : null}
          {report.note !== '' && (
            <AppText
              variant="caption"
              color="foreground-muted"
              style={tw`mt-1`}
            >
              Your note: {isolateDirection(report.note)}
            </AppText>
          )}
        </View>
      </View>
      <View style={tw`flex-row items-center gap-3 pt-3 border-t border-border`}>
        <Icon name={outcome.icon} size={22} color={outcome.color} />
        <AppText weight="medium" color={outcome.color} style={tw`flex-1`}>
          {outcome.text}
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {formatAge(report.resolvedAt ?? report.createdAt, 'short')}
        </AppText>
      </View>
    </View>
  );
}
