import type { World } from './World';

/** One run of the app. After `kill`, none of its timers fire and none of its calls settle. */
export class SimulatedProcess {
  isAlive = true;

  constructor(private readonly world: World) {}

  kill() {
    this.isAlive = false;
    this.world.observations.attendedPaymentId = null;
  }

  /** `call` runs to its end even if the process dies meanwhile, as a request in flight does. */
  guardCall<Result>(call: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      if (!this.isAlive) return;
      call().then(
        (result) => this.isAlive && resolve(result),
        (error: unknown) => this.isAlive && reject(error),
      );
    });
  }
}
