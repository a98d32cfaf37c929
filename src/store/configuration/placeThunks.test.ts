import { buildConfiguration, buildPlace } from '../../../dev/testing/builders';
import { createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { savePlace } from './placeThunks';

const place = buildPlace();

test.each([
  ['the same name and position', {}, 1],
  ['another name', { name: 'Studio' }, 2],
  ['another position', { lat: place.lat + 0.001 }, 2],
])('saving a new place with %s as a saved one', async (_name, overrides, expectedPlaceCount) => {
  const store = await startTestApp(createTestServices(buildConfiguration({ places: [place] })));
  store.dispatch(savePlace({ ...place, ...overrides }));
  expect(store.getState().configuration.places).toHaveLength(expectedPlaceCount);
});
