import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { DevRoot } from './DevRoot';
import { emulateFontScale } from './platform/emulateFontScale';
import { preserveCoveredLayout } from './platform/preserveCoveredLayout';
import { consumeLaunchOptions } from './simulator/launchOptions';
import { startSimulator } from './simulator/Simulator';

emulateFontScale();
preserveCoveredLayout();

const launchOptions = consumeLaunchOptions();
const pendingSimulator = startSimulator(launchOptions);

function DevEntry(): ReactElement {
  return (
    <DevRoot pendingSimulator={pendingSimulator} isPanelHidden={launchOptions.panel === 'hidden'} />
  );
}

registerRootComponent(DevEntry);
