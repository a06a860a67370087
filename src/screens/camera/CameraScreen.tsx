import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { ColorSchemeOverride } from '../../styles/useTheme';
import { CameraGate } from './components/CameraGate';
import { CameraIntroduction } from './components/CameraIntroduction';
import { SpotCamera } from './components/SpotCamera';
import { usePermissionPrompts } from './hooks/usePermissionPrompts';

export function CameraScreen(): ReactElement {
  const { goBack } = useNavigation();
  const { isIntroductionRequired } = usePermissionPrompts();
  return (
    <ColorSchemeOverride value="dark">
      <FocusedStatusBar isOverDarkContent />
      <CameraGate
        introduction={<CameraIntroduction />}
        isIntroductionRequired={isIntroductionRequired}
        onClose={goBack}
        renderCamera={facings => (
          <SpotCamera facings={facings} onClose={goBack} />
        )}
      />
    </ColorSchemeOverride>
  );
}
