import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useOpenPage } from '../../hooks/useOpenPage';
import { useTheme } from '../../styles/useTheme';
import { OptionRow } from './components/OptionRow';
import { PushSettings } from './components/PushSettings';
import { SettingsGroup } from './components/SettingsGroup';
import { SignOutDialog } from './components/SignOutDialog';

const SAFETY_ROWS = [
  {
    icon: 'account-cancel-outline',
    label: 'Blocked people',
    screen: 'BlockList',
  },
  { icon: 'flag-outline', label: 'My reports', screen: 'Reports' },
  { icon: 'download-outline', label: 'Download my data', screen: 'DataExport' },
] as const;

const PAGE_ROWS = [
  {
    icon: 'file-document-outline',
    label: 'Terms and community rules',
    path: '/terms',
  },
  { icon: 'shield-outline', label: 'Privacy policy', path: '/privacy' },
  { icon: 'email-outline', label: 'Contact us', path: '/contact' },
] as const;

export function SettingsScreen(): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const openPage = useOpenPage();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        contentContainerStyle={[
          tw`gap-5 px-5 pt-3`,
          { paddingBottom: bottomInset + 16 },
        ]}
      >
        <PushSettings />
        <SettingsGroup title="Privacy and safety">
          {SAFETY_ROWS.map(({ screen, ...row }) => (
            <OptionRow
              key={screen}
              {...row}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title="About">
          {PAGE_ROWS.map(({ path, ...row }) => (
            <OptionRow
              key={path}
              role="link"
              {...row}
              onPress={() => openPage(path)}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title="Account">
          <OptionRow
            icon="logout"
            label="Sign out"
            trailing={null}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <OptionRow
            icon="trash-can-outline"
            label="Delete account"
            isDestructive
            trailing={null}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </SettingsGroup>
      </ScrollView>
      {isConfirmingSignOut && (
        <SignOutDialog onClosed={() => setIsConfirmingSignOut(false)} />
      )}
    </Screen>
  );
}
