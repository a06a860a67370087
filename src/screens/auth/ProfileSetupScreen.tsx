import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createProfile } from '../../api/me';
import { useAuth } from '../../auth/AuthContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../styles/useTheme';
import { ProfileFields } from '../profile/form/ProfileFields';
import { SaveProfileButton } from '../profile/form/SaveProfileButton';
import { useProfileForm } from '../profile/form/useProfileForm';
import { LegalLinks } from './components/LegalLinks';
import { TermsCheckbox } from './components/TermsCheckbox';

const EMPTY_PROFILE = { handle: '', displayName: '', bio: '', photoUrl: null };

export function ProfileSetupScreen(): ReactElement {
  const { tw } = useTheme();
  const { session, startSession, signOut } = useAuth();
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);

  const profileForm = useProfileForm(EMPTY_PROFILE, async profile => {
    const user = await createProfile({ ...profile, acceptedTerms: true });
    if (session) {
      startSession({ ...session, userId: user.id });
    }
  });
  const { form } = profileForm;

  return (
    <Screen>
      <FormLayout
        footer={
          <>
            <SaveProfileButton
              label="Open the map"
              profileForm={profileForm}
              canSave={hasAcceptedTerms}
            />
            <Button
              label="Use another account"
              variant="plain"
              size="medium"
              onPress={signOut}
            />
          </>
        }
      >
        <View style={tw`gap-1 pt-3`}>
          <AppText role="heading" variant="title">
            Set up your profile
          </AppText>
          <AppText color="foreground-muted">
            This is how you appear on the map.
          </AppText>
        </View>
        <ProfileFields profileForm={profileForm} />
        <View style={tw`-mt-2 -mb-6`}>
          <TermsCheckbox
            isChecked={hasAcceptedTerms}
            hasError={form.formState.isSubmitted && !hasAcceptedTerms}
            onChange={setHasAcceptedTerms}
          />
          <LegalLinks />
        </View>
      </FormLayout>
    </Screen>
  );
}
