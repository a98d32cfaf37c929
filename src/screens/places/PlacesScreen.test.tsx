import { screen } from '@testing-library/react-native';
import { OFFICE_PLACE } from '../../../dev/data/fixedPlaces';
import { buildConfiguration, buildPlace } from '../../../dev/testing/builders';
import {
  answerDialog,
  openTab,
  pressButton,
  renderApp,
  sendEvent,
  typeText,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';

const place = buildPlace();
let services;
let store;

async function openHomePlace(configuration = buildConfiguration({ places: [place] })) {
  services = createTestServices(configuration);
  store = await renderApp(services);
  await openTab('Settings');
  await pressButton('Places');
  await pressButton('Home');
}

function getPlaces() {
  return store.getState().configuration.places;
}

test('renaming changes only the name and updatedAt', async () => {
  await openHomePlace();
  await typeText('Place name', 'Flat');
  await pressButton('Save');
  expect(getPlaces()).toEqual([{ ...place, name: 'Flat', updatedAt: expect.any(String) }]);
});

test('moving keeps the name and takes the new address', async () => {
  await openHomePlace();
  await sendEvent(screen.getByLabelText('Map for picking a place'), 'longPress', OFFICE_PLACE);
  await pressButton('Save');
  expect(getPlaces()).toMatchObject([{ ...OFFICE_PLACE, name: 'Home' }]);
});

test('an unused place is deleted after confirmation', async () => {
  await openHomePlace();
  await pressButton('Delete place');
  await answerDialog(services, true);
  expect(screen.getByText('No places yet')).toBeOnTheScreen();
});

test('deleting a used place is blocked with the scene’s name', async () => {
  await openHomePlace(getCommuterConfiguration());
  await pressButton('Delete place');
  expect(services.dialogs.openDialog.message).toMatch(/“Morning commute”/);
});

test('"Save as place" on the map sheet stores the current position', async () => {
  store = await renderApp(createTestServices());
  await pressButton(/Updated/);
  await pressButton('Save as place');
  await pressButton('Save');
  expect(getPlaces()).toMatchObject([{ name: '14 Alder Square', lat: place.lat, lon: place.lon }]);
});

test('a saved place is drawn with the radius of its scene', async () => {
  await openHomePlace(getCommuterConfiguration());
  expect(screen.getByLabelText('Map for picking a place').props.marker.circleRadiusM).toBe(300);
});

test('"Save as place" looks up an address that the map sheet lacks', async () => {
  services = createTestServices();
  services.geocoder.isOffline = true;
  await renderApp(services);
  await pressButton(/Updated/);
  services.geocoder.isOffline = false;
  await pressButton('Save as place');
  expect(screen.getByLabelText('Place name')).toHaveDisplayValue('14 Alder Square');
});
