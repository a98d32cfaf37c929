import fc from 'fast-check';
import {
  configurationArbitrary,
  localTimeArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from '../../../dev/testing/arbitraries';
import { explainScenes } from './explainScenes';
import { resolveRoute } from './resolveRoute';

test('the best match is the scene that resolveRoute chooses', () => {
  fc.assert(
    fc.property(
      configurationArbitrary,
      localTimeArbitrary,
      fc.option(positionArbitrary),
      (configuration, localTime, position) => {
        const bestMatch = explainScenes(configuration, localTime, position).find(
          ({ matchStatus }) => matchStatus === 'bestMatch',
        );
        expect(bestMatch?.scene.id ?? null).toBe(
          resolveRoute(configuration, localTime, position).sceneId,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
