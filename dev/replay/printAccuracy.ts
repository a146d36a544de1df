import { CLIMB_SCENARIOS, type ClimbScenario, measureMeanClimb } from "../sample-rides/climbScenarios";
import {
  computePassRate,
  highwayWithTunnel,
  measureErrorsM,
  type NoiseOptions,
  type NoiseScenario,
  parkedHalfHour,
  shortRide,
  shortRideWithBadFirstFix,
  twistyTrail,
} from "../sample-rides/noiseScenarios";

const RUN_COUNT = 300;
const CLIMB_RUN_COUNT = 40;
/** The tests use seeds below this. */
const FIRST_SEED = 1000;

const NOISE_MODELS = [
  { noiseSigmaM: 3, correlationTimeS: 60 },
  { noiseSigmaM: 5, correlationTimeS: 60 },
  { noiseSigmaM: 8, correlationTimeS: 60 },
  { noiseSigmaM: 8, correlationTimeS: 20 },
];

type AccuracyRow = [name: string, scenario: NoiseScenario, speedReport: NoiseOptions["speedReport"], tolerance: number];

const ROWS: AccuracyRow[] = [
  ["1 km, within 5%", shortRide, "measured", 0.05],
  ["1 km, first fix 500 m off, within 5%", shortRideWithBadFirstFix, "measured", 0.05],
  ["Trail, within 3%", twistyTrail, "measured", 0.03],
  ["Trail, speed null", twistyTrail, "null", 0.03],
  ["Trail, speed 0", twistyTrail, "zero", 0.03],
  ["Highway with tunnel, within 3%", highwayWithTunnel, "measured", 0.03],
  ["Highway, speed null", highwayWithTunnel, "null", 0.03],
  ["Highway, speed 0", highwayWithTunnel, "zero", 0.03],
  ["Parked for 30 minutes", parkedHalfHour, "measured", 0],
];

function formatCell([, scenario, speedReport, tolerance]: AccuracyRow, noise: (typeof NOISE_MODELS)[number]): string {
  const errorsM = measureErrorsM(scenario, { ...noise, speedReport, seed: FIRST_SEED }, RUN_COUNT);
  const meanErrorM = errorsM.reduce((sum, errorM) => sum + errorM) / RUN_COUNT;
  if (scenario.lengthM === 0) return `${meanErrorM.toFixed(1)} m`;
  const passPercent = 100 * computePassRate(errorsM, tolerance * scenario.lengthM);
  return `${passPercent.toFixed(1)}% (${((100 * meanErrorM) / scenario.lengthM).toFixed(1)}%)`;
}

function formatClimbCell(scenario: ClimbScenario, noise: (typeof NOISE_MODELS)[number]): string {
  const { trueM, recordedM } = measureMeanClimb(scenario, { ...noise, seed: FIRST_SEED }, CLIMB_RUN_COUNT);
  return trueM === 0 ? `${recordedM.toFixed(0)} m` : `${(100 * (recordedM / trueM - 1)).toFixed(0)}%`;
}

function printRow(cells: string[]): void {
  console.log(`| ${cells.join(" | ")} |`);
}

function printHeader(title: string): void {
  printRow([title, ...NOISE_MODELS.map((noise) => `σ ${noise.noiseSigmaM} m, τ ${noise.correlationTimeS} s`)]);
  printRow(["---", ...NOISE_MODELS.map(() => "---")]);
}

printHeader("Scenario");
for (const row of ROWS) printRow([row[0], ...NOISE_MODELS.map((noise) => formatCell(row, noise))]);

console.log();
printHeader("Climb over 20 km");
for (const [name, scenario] of Object.entries(CLIMB_SCENARIOS)) {
  printRow([name, ...NOISE_MODELS.map((noise) => formatClimbCell(scenario, noise))]);
}
