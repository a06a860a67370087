import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import { AvatarCamera } from '../../camera/AvatarCamera';

interface PhotoFieldProps {
  photoUrl: string | null;
  displayName: string;
  isDisabled: boolean;
  onChange(photoUrl: string | null): void;
}

export function PhotoField({
  photoUrl,
  displayName,
  isDisabled,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { tw } = useTheme();
  const [openModal, setOpenModal] = useState<'camera' | 'menu' | null>(null);

  function closeCamera(photoUri: string | null): void {
    setOpenModal(null);
    if (photoUri) {
      onChange(photoUri);
    }
  }

  return (
    <View style={tw`items-center`}>
      <Touchable
        aria-label={photoUrl ? 'Change profile photo' : 'Take a profile photo'}
        disabled={isDisabled}
        onPress={() => setOpenModal(photoUrl ? 'menu' : 'camera')}
      >
        <Avatar
          photoUrl={photoUrl}
          name={displayName}
          size={96}
          shape="square"
        />
        <View
          style={tw`absolute -right-2 -bottom-1.5 w-9 h-9 items-center justify-center rounded-full border-[3px] border-surface bg-foreground`}
        >
          <Icon name="camera" size={16} color="surface" />
        </View>
      </Touchable>
      {openModal === 'camera' && <AvatarCamera onClosed={closeCamera} />}
      {openModal === 'menu' && (
        <MenuSheet
          label="Profile photo"
          items={[
            {
              icon: 'camera-outline',
              label: 'Take a new photo',
              onPress: () => setOpenModal('camera'),
            },
            {
              icon: 'trash-can-outline',
              label: 'Remove photo',
              isDestructive: true,
              onPress: () => onChange(null),
            },
          ]}
          onClosed={() => setOpenModal(null)}
        />
      )}
    </View>
  );
}
