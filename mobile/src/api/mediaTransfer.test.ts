import { fetchPhotoDataUri } from './mediaTransfer';

const PHOTO_URL = 'https://api.zanat.test/media/photo.jpg';

function servePhoto(body: string, contentLength: number) {
  const headers = { 'Content-Length': String(contentLength) };
  globalThis.fetch = jest.fn(async () => new Response(body, { headers }));
}

describe('fetchPhotoDataUri', () => {
  it('encodes the photo in base64', async () => {
    servePhoto('photo', 5);

    expect(await fetchPhotoDataUri(PHOTO_URL, 'token')).toBe('data:image/jpeg;base64,cGhvdG8=');
  });

  it('sends the bearer token', async () => {
    servePhoto('photo', 5);

    await fetchPhotoDataUri(PHOTO_URL, 'secret');

    const expected = expect.objectContaining({ headers: { Authorization: 'Bearer secret' } });
    expect(fetch).toHaveBeenCalledWith(PHOTO_URL, expected);
  });

  it('rejects an error response', async () => {
    globalThis.fetch = async () => new Response('Bad Gateway', { status: 502 });

    await expect(fetchPhotoDataUri(PHOTO_URL, 'token')).rejects.toThrow('service_unavailable');
  });

  it('rejects a body that ends early', async () => {
    servePhoto('pho', 5);

    await expect(fetchPhotoDataUri(PHOTO_URL, 'token')).rejects.toThrow('no_connection');
  });
});
