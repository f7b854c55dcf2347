import { format } from 'node:util';

import { simulateRun, type RunResult } from './simulateRun';
import { addCount, type Counts } from './World';

const COUNT_GROUPS = ['faultCounts', 'actionCounts', 'outcomeCounts'] as const;

/** The poller logs an unexpected error instead of throwing it, so a log counts as a violation. */
async function simulateRunWithLogCheck(seed: number) {
  const messages: string[] = [];
  const logError = console.error;
  console.error = (...values: unknown[]) => messages.push(format(...values));
  try {
    const result = await simulateRun(seed);
    result.violations.push(...messages.map((message) => ({ propertyNo: 0, message })));
    return result;
  } finally {
    console.error = logError;
  }
}

/** Uses the seeds from `firstSeed` upwards, so that any run can be repeated alone. */
export async function simulateRuns(
  firstSeed: number,
  runCount: number,
  onResult: (seed: number, result: RunResult) => void,
) {
  const summary = {
    runCount,
    faultCount: 0,
    killCount: 0,
    violationCount: 0,
    failedRunCount: 0,
    faultCounts: {} as Counts,
    actionCounts: {} as Counts,
    outcomeCounts: {} as Counts,
  };
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const result = await simulateRunWithLogCheck(seed);
    onResult(seed, result);
    summary.violationCount += result.violations.length;
    if (result.violations.length > 0) summary.failedRunCount += 1;
    for (const group of COUNT_GROUPS) {
      for (const [name, count] of Object.entries(result[group]))
        addCount(summary[group], name, count);
    }
  }
  for (const [fault, count] of Object.entries(summary.faultCounts)) {
    summary.faultCount += count;
    if (fault.startsWith('kill_')) summary.killCount += count;
  }
  return summary;
}
