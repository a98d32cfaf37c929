import { MIN_RADIUS_M } from '../../../domain/model/limits';

/** The step grows with the radius, so that over a third of the slider covers 50–300 m. */
const STEP_RANGES = [
  { maxRadiusM: 300, stepM: 10 },
  { maxRadiusM: 500, stepM: 25 },
  { maxRadiusM: 1000, stepM: 50 },
  { maxRadiusM: 2000, stepM: 100 },
  { maxRadiusM: 5000, stepM: 250 },
];

function createRadiusSteps(): number[] {
  let radiusM = MIN_RADIUS_M;
  const steps = [radiusM];
  for (const { maxRadiusM, stepM } of STEP_RANGES) {
    while (radiusM < maxRadiusM) {
      radiusM += stepM;
      steps.push(radiusM);
    }
  }
  return steps;
}

export const RADIUS_STEPS_M = createRadiusSteps();

/** An imported radius can lie between two steps. */
export function findRadiusStepIndex(radiusM: number): number {
  return RADIUS_STEPS_M.findIndex((stepRadiusM) => stepRadiusM >= radiusM);
}
