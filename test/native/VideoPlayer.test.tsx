import { render, screen } from '@testing-library/react-native';
import { VideoPlayer } from '../../src/native/VideoPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: 'Video',
  ViewType: {},
}));

function renderPlayer(overrides) {
  render(
    <VideoPlayer
      uri="https://hereabouts.example/a.mp4"
      isPaused={false}
      isMuted
      resizeMode="cover"
      {...overrides}
    />,
  );
  return screen.UNSAFE_getByType('Video').props;
}

test.each([true, false])('isMuted=%s sets disableFocus likewise', isMuted => {
  expect(renderPlayer({ isMuted })).toMatchObject({
    muted: isMuted,
    disableFocus: isMuted,
  });
});

test('the player is ready when its first frame is on screen', () => {
  const onReady = jest.fn();
  renderPlayer({ onReady }).onReadyForDisplay();
  expect(onReady).toHaveBeenCalledTimes(1);
});
