import type { Page } from '@playwright/test';

export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
}

/** The part of React's record of a DOM element that leads to the props of its `Text`. */
interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  return: Fiber;
  /** A tag name for an element, otherwise a component. */
  type: unknown;
}

/**
 * Runs in the page. Scales the text that is mounted now as a phone would, which react-native-web
 * does not: it drops `allowFontScaling` and `maxFontSizeMultiplier` before they reach the DOM.
 */
function scaleText(fontScale: number): void {
  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
  const rules = [...elements].map((element, index) => {
    const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))!;
    // `Text` is one of the components between this element and its parent element.
    const props: Fiber['memoizedProps'] = {};
    for (let owner = (fiber as Fiber).return; typeof owner.type !== 'string'; owner = owner.return)
      Object.assign(props, owner.memoizedProps);

    const maxScale =
      props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity);
    const scale = Math.min(fontScale, maxScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const styleElement = Object.assign(document.createElement('style'), {
    id: 'scaled-text',
    textContent: rules.join('\n'),
  });
  document.head.append(styleElement);
}

/** Runs `capture` with the device's size, safe area and text size. The last two are then reset. */
export async function emulateDevice(
  page: Page,
  { viewport, insets, fontScale }: Device,
  capture: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate((scale) => {
    document.documentElement.dataset.fontScale = String(scale);
  }, fontScale);
  await page.setViewportSize(viewport);
  // The resize renders the app again, and text that it mounts must be scaled too.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.evaluate(scaleText, fontScale);

  await capture();

  await page.evaluate(() => {
    document.getElementById('scaled-text')?.remove();
    delete document.documentElement.dataset.fontScale;
  });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
  await session.detach();
}
