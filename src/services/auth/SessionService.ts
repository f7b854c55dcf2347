import type { ServiceContext } from '../ServiceContext';

export class SessionService {
  constructor(private readonly context: ServiceContext) {}

  lock(): void {
    this.context.store.setState({ session: null });
  }
}
