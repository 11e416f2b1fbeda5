import { fireEventAsync, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { startFakeApiServer } from '../../../dev/testing/fakeApiServer';
import { buildJob, buildJobCard } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import type { JobState } from '../../api/schema';
import { ChatAvatar } from '../chat/ChatAvatar';
import { JobThumbnail } from '../job/JobCover';
import { JobGallery } from './JobGallery';
import { TradeCover } from './TradeCover';

const MEDIA_URL = 'https://api.zanat.test/media';
const TOKEN_HEADERS = { Authorization: expect.stringMatching(/^Bearer [\da-f-]+$/) };

function getImageSource(): unknown {
  return screen.UNSAFE_getByType(Image).props.source;
}

describe('ChatAvatar', () => {
  it.each([
    ['a company’s logo without the token', true, undefined],
    ['a seeker’s photo with the token', false, TOKEN_HEADERS],
  ])('requests %s', async (_name, isCompany, headers) => {
    const heading = { name: 'Vala', imageKey: 'avatar.jpg', isCompany };

    await renderScreen(() => <ChatAvatar heading={heading} size={44} />);

    expect(getImageSource()).toEqual({ uri: `${MEDIA_URL}/avatar.jpg?variant=square`, headers });
  });

  it('shows a monogram without an image', async () => {
    const heading = { name: 'Elira Hoxha', isCompany: false };

    await renderScreen(() => <ChatAvatar heading={heading} size={44} />);

    expect(screen.getByText('EH', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('JobThumbnail', () => {
  async function renderThumbnail(state: JobState) {
    const job = buildJobCard({ state, cover_key: 'bar.jpg' });
    await renderScreen(() => <JobThumbnail job={job} size={48} />);
  }

  it.each([
    ['an open job without the token', 'open', undefined],
    ['a draft with the token', 'draft', TOKEN_HEADERS],
  ] as const)('requests the thumbnail of %s', async (_name, state, headers) => {
    await renderThumbnail(state);

    expect(getImageSource()).toEqual({ uri: `${MEDIA_URL}/bar.jpg?variant=square`, headers });
  });

  it('requests the card image when the square one fails to load', async () => {
    await renderThumbnail('open');

    await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');

    expect(getImageSource()).toEqual({ uri: `${MEDIA_URL}/bar.jpg?variant=card` });
  });

  it('shows the trade’s cover when both images fail to load', async () => {
    await renderThumbnail('open');

    await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');
    await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.UNSAFE_queryByType(TradeCover)).not.toBeNull();
  });

  it('requests a failed photo again when the connection returns', async () => {
    const apiServer = startFakeApiServer();
    await renderThumbnail('open');
    setOnline(apiServer, false);
    await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');

    setOnline(apiServer, true);

    expect(getImageSource()).toEqual({ uri: `${MEDIA_URL}/bar.jpg?variant=square` });
  });
});

describe('JobGallery', () => {
  it('loads only the poster of a video', async () => {
    const job = buildJob({ media: [{ key: 'tour.mp4', kind: 'video', duration_s: 42 }] });

    await renderScreen(() => <JobGallery job={job} height={200} onOpen={jest.fn()} />);

    expect(getImageSource()).toEqual({ uri: `${MEDIA_URL}/tour.mp4?variant=poster` });
  });
});
