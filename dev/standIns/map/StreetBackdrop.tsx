import { createRandom } from '../../data/createRandom';
import { getPixelsPerUnit, projectCoordinate, type Camera } from './camera';

// An endless invented town. Every feature is a function of its index on a rotated grid that is
// fixed to the Earth, so it stays in place as the camera moves. Lengths are Mercator units.

const GRID_ROTATION_DEGREES = -17;
/** A layer is left out when its features would be closer together than this. */
const MIN_SPACING_PX = 7;

const ROAD_LAYERS = [
  { className: 'map-street', spacing: 140, width: 8, minWidthPx: 1, maxWidthPx: 7 },
  { className: 'map-avenue', spacing: 900, width: 15, minWidthPx: 2, maxWidthPx: 12 },
  { className: 'map-avenue', spacing: 11_000, width: 24, minWidthPx: 3, maxWidthPx: 14 },
  { className: 'map-street', spacing: 600_000, width: 24, minWidthPx: 1, maxWidthPx: 7 },
];
const PARK_SPACING = 520;
const PARK_PROBABILITY = 0.55;
const RIVER = { spacing: 3100, width: 110, amplitude: 130, wavelength: 1700, segmentCount: 48 };

/** One axis of the grid. */
class Axis {
  readonly center: number;
  readonly scale: number;
  readonly radiusPx: number;

  constructor(center: number, camera: Camera) {
    this.center = center;
    this.scale = getPixelsPerUnit(camera);
    this.radiusPx = Math.hypot(camera.width, camera.height) / 2;
  }

  convertToPixels(position: number): number {
    return (position - this.center) * this.scale;
  }

  listVisibleIndexes(spacing: number, minSpacingPx = MIN_SPACING_PX): number[] {
    if (spacing * this.scale < minSpacingPx) {
      return [];
    }
    const radiusCount = Math.ceil(this.radiusPx / this.scale / spacing) + 1;
    const firstIndex = Math.floor(this.center / spacing) - radiusCount;
    return Array.from({ length: 2 * radiusCount + 1 }, (_, offset) => firstIndex + offset);
  }
}

function createRoadPath(xAxis: Axis, yAxis: Axis, spacing: number): string {
  const { radiusPx } = xAxis;
  const listLines = (axis: Axis) =>
    axis.listVisibleIndexes(spacing).map((index) => {
      const random = createRandom(index + spacing);
      return axis.convertToPixels((index + 0.6 * random()) * spacing);
    });
  return [
    ...listLines(xAxis).map((x) => `M${x} ${-radiusPx}V${radiusPx}`),
    ...listLines(yAxis).map((y) => `M${-radiusPx} ${y}H${radiusPx}`),
  ].join('');
}

function createRiverPath(xAxis: Axis, yAxis: Axis): string {
  const { spacing, amplitude, wavelength, segmentCount } = RIVER;
  const createRiver = (index: number) =>
    Array.from({ length: segmentCount + 1 }, (_, pointIndex) => {
      const xPx = ((2 * pointIndex) / segmentCount - 1) * xAxis.radiusPx;
      const phase = ((xAxis.center + xPx / xAxis.scale) / wavelength) * 2 * Math.PI;
      const yPx = yAxis.convertToPixels(index * spacing + amplitude * Math.sin(phase + index));
      return `${pointIndex === 0 ? 'M' : 'L'}${xPx} ${yPx}`;
    }).join('');
  return yAxis.listVisibleIndexes(spacing, 100).map(createRiver).join('');
}

function listParks(xAxis: Axis, yAxis: Axis) {
  const sizePx = PARK_SPACING * xAxis.scale;
  const listIndexes = (axis: Axis) => axis.listVisibleIndexes(PARK_SPACING, 24);
  return listIndexes(xAxis).flatMap((column) =>
    listIndexes(yAxis).flatMap((row) => {
      const random = createRandom(column * 73_856_093 + row);
      const park = {
        key: `${column},${row}`,
        x: xAxis.convertToPixels((column + 0.4 * random()) * PARK_SPACING),
        y: yAxis.convertToPixels((row + 0.4 * random()) * PARK_SPACING),
        width: (0.3 + 0.25 * random()) * sizePx,
        height: (0.3 + 0.25 * random()) * sizePx,
        rx: 0.04 * sizePx,
      };
      return random() < PARK_PROBABILITY ? [park] : [];
    }),
  );
}

/** Draws around the SVG origin, which is the view's centre. */
export function StreetBackdrop({ camera }: { camera: Camera }) {
  const { x, y } = projectCoordinate(camera.center);
  const angle = (GRID_ROTATION_DEGREES * Math.PI) / 180;
  const xAxis = new Axis(x * Math.cos(angle) + y * Math.sin(angle), camera);
  const yAxis = new Axis(y * Math.cos(angle) - x * Math.sin(angle), camera);
  const [streets, ...avenues] = ROAD_LAYERS.map((layer) => (
    <path
      key={layer.spacing}
      className={layer.className}
      d={createRoadPath(xAxis, yAxis, layer.spacing)}
      strokeWidth={Math.min(
        layer.maxWidthPx,
        Math.max(layer.minWidthPx, layer.width * xAxis.scale),
      )}
    />
  ));
  return (
    <g transform={`rotate(${GRID_ROTATION_DEGREES})`}>
      {streets}
      {listParks(xAxis, yAxis).map(({ key, ...bounds }) => (
        <rect key={key} className="map-park" {...bounds} />
      ))}
      <path
        className="map-river"
        d={createRiverPath(xAxis, yAxis)}
        strokeWidth={RIVER.width * xAxis.scale}
      />
      {avenues}
    </g>
  );
}
