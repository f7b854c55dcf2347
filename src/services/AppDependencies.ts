import type { DevicePlatform } from '../platform/interfaces';
import type { TerminalService } from '../terminal/TerminalService';

/** Everything that leaves the JavaScript runtime. */
export interface AppDependencies extends DevicePlatform {
  terminalService: TerminalService;
}
