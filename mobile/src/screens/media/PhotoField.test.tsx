import { waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { buildCompany, buildSeekerProfile } from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { SeekerProfile } from '../../api/schema';
import type { Dependencies } from '../../dependencies';
import { CompanyEditorScreen } from '../company/CompanyEditorScreen';
import { CvEditorScreen } from '../profile/CvEditorScreen';

let apiServer: FakeApiServer;
let dependencies: Dependencies;

beforeEach(() => {
  apiServer = startFakeApiServer();
  dependencies = createFakeDependencies();
});

async function renderCvEditor(profile: SeekerProfile) {
  apiServer.respondWith('GET /me/profile', profile);
  apiServer.respondWith('PUT /me/profile', profile);
  await renderScreen(CvEditorScreen, { dependencies });
}

async function pickPhoto(fieldLabel: string, fileName: string) {
  jest
    .mocked(dependencies.mediaPicker.pickAssets)
    .mockResolvedValueOnce([{ kind: 'photo', uri: `file:///${fileName}` }]);
  await pressButton(fieldLabel);
  await pressButton('Choose from library');
}

async function saveAndGetBody(route: 'PUT /me/profile' | 'PUT /me/company') {
  await pressButton('Save');
  await waitFor(() => expect(apiServer.listRequests(route)).toHaveLength(1));
  return apiServer.listRequests(route)[0]?.body;
}

it('saves the CV with the key of the uploaded photo', async () => {
  await renderCvEditor(buildSeekerProfile());

  await pickPhoto('Add a photo', 'portrait.jpg');

  expect(await saveAndGetBody('PUT /me/profile')).toMatchObject({ photo_key: 'portrait.jpg' });
});

it('saves the CV without a removed photo', async () => {
  await renderCvEditor(buildSeekerProfile({ photo_key: 'portrait.jpg' }));

  await pressButton('Change photo');
  await pressButton('Remove');

  expect(await saveAndGetBody('PUT /me/profile')).not.toHaveProperty('photo_key');
});

it('saves the company with the keys of its logo and cover', async () => {
  apiServer.respondWith('GET /me/company', buildCompany());
  apiServer.respondWith('PUT /me/company', buildCompany());
  await renderScreen(CompanyEditorScreen, { dependencies });

  await pickPhoto('Add a logo', 'logo.jpg');
  await pickPhoto('Add a cover photo', 'cover.jpg');

  const expected = { logo_key: 'logo.jpg', cover_key: 'cover.jpg' };
  expect(await saveAndGetBody('PUT /me/company')).toMatchObject(expected);
});
