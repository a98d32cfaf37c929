import type { Coordinate } from './coordinate';

// The Krasovsky 1940 ellipsoid.
const SEMI_MAJOR_AXIS_M = 6_378_245;
const ECCENTRICITY_SQUARED = 0.006_693_421_622_965_943;

const DEGREES_PER_RADIAN = 180 / Math.PI;

function getWaveM(amplitude: number, halfTurns: number): number {
  return (2 / 3) * amplitude * Math.sin(halfTurns * Math.PI);
}

/** GCJ-02's displacement in metres, at `x` degrees east and `y` degrees north of 105° E, 35° N. */
function getDisplacementM(x: number, y: number) {
  const sharedWavesM = getWaveM(20, 6 * x) + getWaveM(20, 2 * x);
  const rootX = Math.sqrt(Math.abs(x));
  const northTrendM = -100 + 2 * x + 3 * y + 0.2 * y * y + 0.1 * x * y + 0.2 * rootX;
  const northWavesM =
    getWaveM(20, y) + getWaveM(40, y / 3) + getWaveM(160, y / 12) + getWaveM(320, y / 30);
  const eastTrendM = 300 + x + 2 * y + 0.1 * x * x + 0.1 * x * y + 0.1 * rootX;
  const eastWavesM =
    getWaveM(20, x) + getWaveM(40, x / 3) + getWaveM(150, x / 12) + getWaveM(300, x / 30);
  return {
    northM: northTrendM + sharedWavesM + northWavesM,
    eastM: eastTrendM + sharedWavesM + eastWavesM,
  };
}

/** The degrees that GCJ-02 adds to a WGS-84 coordinate, wherever it lies. */
export function getGcj02Offset({ lat, lon }: Coordinate): Coordinate {
  const { northM, eastM } = getDisplacementM(lon - 105, lat - 35);
  const latRadians = lat / DEGREES_PER_RADIAN;
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(latRadians) ** 2;
  const meridianRadiusM = (SEMI_MAJOR_AXIS_M * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm ** 1.5;
  const parallelRadiusM = (SEMI_MAJOR_AXIS_M * Math.cos(latRadians)) / Math.sqrt(curvatureTerm);
  return {
    lat: (northM / meridianRadiusM) * DEGREES_PER_RADIAN,
    lon: (eastM / parallelRadiusM) * DEGREES_PER_RADIAN,
  };
}
