import { SeededRandom } from '../../dev/sampleShop/SeededRandom';
import { BEHAVIOUR_VALUES, type Behaviours } from '../square/mock/MockState';
import { SquareMock } from '../square/mock/SquareMock';
import { ManualClock } from '../support/ManualClock';
import { Observations, type Violation } from './oracle/evidence';

export type Counts = Record<string, number>;
export type WeightedItems<Item> = readonly (readonly [weight: number, item: Item])[];

export function addCount(counts: Counts, name: string, count = 1) {
  counts[name] = (counts[name] ?? 0) + count;
}

/** What the parts of one run share. `clock` is true time, which the provider also follows. */
export class World {
  readonly clock = new ManualClock();
  readonly random;
  readonly mock;
  readonly observations = new Observations();
  readonly violations: Violation[] = [];
  readonly faultCounts: Counts = {};
  readonly eventLog: string[] = [];
  /** Multiplies the probability of every fault. 0 stops them. */
  faultRate = 0;

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
    const behaviours = Object.fromEntries(
      Object.entries(BEHAVIOUR_VALUES).map(([name, values]) => [
        name,
        this.random.pickItem<string>(values),
      ]),
    ) as Behaviours;
    this.mock = new SquareMock({ clock: this.clock, behaviours });
    this.mock.setMaxPageSize(this.random.pickItem([3, 100, 100]));
    this.logEvent(`provider: ${JSON.stringify(behaviours)}`);
  }

  get nowMs() {
    return this.clock.getEpochMs();
  }

  logEvent(text: string) {
    this.eventLog.push(`${(this.clock.getMonotonicMs() / 1000).toFixed(3).padStart(9)} ${text}`);
  }

  /** Returns one of `faults` with `probability` times `faultRate`, and counts it. */
  drawFault<Fault extends string>(
    probability: number,
    faults: WeightedItems<Fault>,
    target: string,
  ) {
    if (this.faultRate === 0 || !this.random.hasOccurred(probability * this.faultRate)) return null;
    const fault = this.pickWeighted(faults);
    addCount(this.faultCounts, fault);
    this.logEvent(`FAULT ${fault}: ${target}`);
    return fault;
  }

  pickWeighted<Item>(items: WeightedItems<Item>) {
    let remainingWeight = this.random.getInteger(
      1,
      items.reduce((sum, [weight]) => sum + weight, 0),
    );
    return items.find(([weight]) => (remainingWeight -= weight) <= 0)![1];
  }

  waitBetween(minMs: number, maxMs: number) {
    return new Promise<void>((resolve) => {
      this.clock.startTimer(this.random.getInteger(minMs, maxMs), resolve);
    });
  }

  addViolations(propertyNo: number, messages: Iterable<string>) {
    for (const message of messages) {
      this.violations.push({ propertyNo, message });
      this.logEvent(`VIOLATION of property ${propertyNo}: ${message}`);
    }
  }
}
