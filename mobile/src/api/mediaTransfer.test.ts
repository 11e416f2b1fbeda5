import { fetchPhotoDataUri } from './mediaTransfer';

const PHOTO_URL = 'https://api.zanat.test/media/photo.jpg';

function servePhoto(body: string, contentLength: number) {
  const headers = { 'Content-Length': String(contentLength) };
  globalThis.fetch = async () => new Response(body, { headers });
}

describe('fetchPhotoDataUri', () => {
  it('encodes the photo in base64', async () => {
    servePhoto('photo', 5);

    expect(await fetchPhotoDataUri(PHOTO_URL, 'token')).toBe('data:image/jpeg;base64,cGhvdG8=');
  });

  it('rejects a body that ends early', async () => {
    servePhoto('pho', 5);

    await expect(fetchPhotoDataUri(PHOTO_URL, 'token')).rejects.toThrow('no_connection');
  });
});
