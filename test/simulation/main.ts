import { parseArgs } from 'node:util';

import { z } from 'zod';

import { simulateRuns } from './simulateRuns';

const optionsSchema = z.object({
  seed: z.coerce.number().int().min(0).max(1_000_000_000).default(1),
  runs: z.coerce.number().int().positive().default(200),
});

function readOptions() {
  const { values } = parseArgs({ options: { seed: { type: 'string' }, runs: { type: 'string' } } });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  return options.data;
}

async function runCommand() {
  const { seed: firstSeed, runs: runCount } = readOptions();
  let hasPrintedLog = false;
  const summary = await simulateRuns(firstSeed, runCount, (seed, { violations, eventLog }) => {
    if (runCount === 1 || (violations.length > 0 && !hasPrintedLog)) {
      console.log(`Event log of seed ${seed}, in simulated seconds:\n${eventLog.join('\n')}`);
      hasPrintedLog = true;
    }
    for (const { propertyNo, message } of violations) {
      console.log(`Seed ${seed} violates property ${propertyNo}: ${message}`);
    }
    if (violations.length > 0)
      console.log(`Reproduce: npm run simulate -- --seed ${seed} --runs 1`);
  });
  const { user, system } = process.cpuUsage();
  console.log(JSON.stringify({ ...summary, cpuSeconds: Math.round((user + system) / 1e5) / 10 }));
  process.exitCode = summary.violationCount > 0 ? 1 : 0;
}

runCommand().catch((error: Error) => {
  console.error(`${error.stack}\nUsage: npm run simulate -- --seed N --runs N`);
  process.exitCode = 2;
});
