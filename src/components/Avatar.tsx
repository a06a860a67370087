import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  photoUrl: string | null;
  name: string;
  size: number;
  shape?: 'circle' | 'square';
}

export function Avatar({
  photoUrl,
  name,
  size,
  shape = 'circle',
}: AvatarProps): ReactElement {
  const { tw } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const initials = getInitials(name);
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.34);

  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden bg-accent-surface`,
        { width: size, height: size, borderRadius },
      ]}
    >
      {photoUrl && photoUrl !== failedUrl ? (
        <Image
          source={{ uri: photoUrl }}
          onError={() => setFailedUrl(photoUrl)}
          style={tw`w-full h-full`}
        />
      ) : initials ? (
        <AppText
          weight="bold"
          color="accent-foreground"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="account" size={size / 2} color="accent-foreground" />
      )}
    </View>
  );
}
