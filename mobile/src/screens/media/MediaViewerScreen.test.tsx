import { act, screen } from '@testing-library/react-native';
import { useVideoPlayer, VideoView, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';

import { startFakeApiServer } from '../../../dev/testing/fakeApiServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Media } from '../../api/schema';
import { MediaViewerScreen } from './MediaViewerScreen';

const VIDEO: Media = { key: 'tour.mp4', kind: 'video', duration_s: 42 };
const VIDEO_URL = 'https://api.zanat.test/media/tour.mp4';

function mockPlayer(status: VideoPlayerStatus) {
  const player = { status, play: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  jest.mocked(useVideoPlayer).mockReturnValue(player as unknown as VideoPlayer);
  return player;
}

async function openVideo({ isPrivate = false } = {}) {
  startFakeApiServer();
  await renderScreen(MediaViewerScreen, { params: { media: [VIDEO], initialIndex: 0, isPrivate } });
}

it('plays a public video from its .mp4 URL without the token', async () => {
  const player = mockPlayer('readyToPlay');

  await openVideo();

  expect(useVideoPlayer).toHaveBeenLastCalledWith({ uri: VIDEO_URL });
  expect(player.play).toHaveBeenCalled();
});

it('sends the token for the video of a draft', async () => {
  mockPlayer('readyToPlay');

  await openVideo({ isPrivate: true });

  const headers = { Authorization: expect.stringMatching(/^Bearer \S+/) };
  expect(useVideoPlayer).toHaveBeenLastCalledWith({ uri: VIDEO_URL, headers });
});

it('starts a new player when the user retries a failed video', async () => {
  mockPlayer('error');
  await openVideo();
  await screen.findByText('We couldn’t play this video');
  const secondPlayer = mockPlayer('readyToPlay');

  await pressButton('Try again');

  expect(secondPlayer.play).toHaveBeenCalled();
});

it('stops the video while another screen covers the viewer', async () => {
  mockPlayer('readyToPlay');
  await openVideo();
  const { navigation } = screen.UNSAFE_getByType(MediaViewerScreen).props;

  await act(async () => navigation.push('Previous'));

  expect(screen.UNSAFE_queryByType(VideoView)).toBeNull();
});
