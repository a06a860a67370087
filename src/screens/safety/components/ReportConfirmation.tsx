import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../styles/useTheme';
import type { ReportSubject } from '../reportSubject';

const TITLE = 'Thanks for telling us';

interface ReportConfirmationProps {
  subject: ReportSubject;
  onBlock(): void;
  onDone(): void;
}

export function ReportConfirmation({
  subject: { type, userHandle, isUserBlocked },
  onBlock,
  onDone,
}: ReportConfirmationProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(TITLE);
  const effect =
    type === 'user'
      ? "We'll review this account."
      : `You won't see this ${type} again, and we'll review it.`;
  return (
    <ScrollView contentContainerStyle={tw`grow`}>
      <EmptyState
        icon="shield-check-outline"
        title={TITLE}
        description={`${effect} The outcome will be in Settings, under My reports.`}
      />
      <View style={tw`gap-2 px-5`}>
        {!isUserBlocked && (
          <Button
            label={`Also block @${userHandle}`}
            icon="account-cancel-outline"
            variant="secondary"
            onPress={onBlock}
          />
        )}
        <Button label="Done" onPress={onDone} />
      </View>
    </ScrollView>
  );
}
