import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { requestDataExport } from '../../api/account';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/FieldMessage';
import { FormLayout } from '../../components/FormLayout';
import { OwnUserScreen } from '../../components/OwnUserScreen';
import { ScrollableState } from '../../components/ScrollableState';
import { SubmitButton } from '../../components/SubmitButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenPage } from '../../hooks/useOpenPage';
import { useTheme } from '../../styles/useTheme';
import { FactList, type Fact } from './components/FactList';

const CONTENTS: Fact[] = [
  { icon: 'account-outline', text: 'Your profile' },
  { icon: 'map-marker-outline', text: 'Your spots and their exact locations' },
  { icon: 'image-multiple-outline', text: 'Your photos and videos' },
  { icon: 'comment-outline', text: 'Your comments, likes and dislikes' },
  { icon: 'account-multiple-outline', text: 'Your follows' },
];

const SUCCESS_TITLE = "We're preparing your file";

function ExportRequest({ email }: { email: string }): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const request = useMutation({ mutationFn: requestDataExport });
  useAnnouncement(request.isSuccess ? SUCCESS_TITLE : null);

  if (request.isSuccess) {
    return (
      <ScrollableState>
        <EmptyState
          icon="email-fast-outline"
          title={SUCCESS_TITLE}
          description={`We'll e-mail a link to ${email} when it's ready.`}
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      </ScrollableState>
    );
  }
  return (
    <FormLayout
      footer={
        <SubmitButton
          label="E-mail me a link"
          error={request.error}
          isLoading={request.isPending}
          onPress={() => request.mutate()}
        />
      }
    >
      <View style={tw`gap-1.5`}>
        <AppText variant="heading">Get a copy of what you've shared</AppText>
        <AppText color="foreground-muted">
          We'll put it in one ZIP file and send a link to{' '}
          <AppText weight="semibold">{email}</AppText>.
        </AppText>
      </View>
      <FactList facts={CONTENTS} />
      <FieldMessage
        tone="hint"
        text="The link works for 3 days, for anyone who has it, so keep it to yourself."
      />
    </FormLayout>
  );
}

export function DataExportScreen(): ReactElement {
  const openPage = useOpenPage();
  return (
    <OwnUserScreen
      title="Download my data"
      renderContent={({ email }) =>
        email ? (
          <ExportRequest email={email} />
        ) : (
          <ScrollableState>
            <EmptyState
              icon="email-off-outline"
              title="Your account has no e-mail address."
              description="We have nowhere to send your link. Write to us to get your data."
              action={{
                label: 'Contact us',
                onPress: () => openPage('/contact'),
              }}
            />
          </ScrollableState>
        )
      }
    />
  );
}
