import { openPreview } from "../previewDriver.js";

export const OUTPUT_DIRECTORY = "screenshots";

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
// Layout and animation signal no completion that a script could wait for.
const LAYOUT_DELAY_MS = 400;

/** Opens the preview, signed in as `displayName` if given, with `captureScreen(name, expectedText)`. */
export async function openCaptureSession(browser, { displayName, ...options } = {}) {
  const preview = await openPreview(browser, { deviceScaleFactor: 2, ...options });
  const { page } = preview;
  const devToolsSession = await page.context().newCDPSession(page);

  async function captureScreen(name, expectedText, { scrollsToText = false } = {}) {
    if (expectedText) await preview.waitForText(expectedText);
    for (const { width, height, insets } of DEVICES) {
      await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.setViewportSize({ width, height });
      if (scrollsToText) await scrollToText(expectedText);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${width}x${height}/${name}.png` });
    }
    console.log(name);
  }

  const scrollToText = (text) =>
    page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();

  const emitPushMessage = (notification) =>
    page.evaluate((message) => globalThis.fakePush.emitMessage(message), notification);

  if (displayName) {
    await preview.signInAsDemoPlayer(displayName);
    await preview.waitForText(/games? (today|ahead|yet)/);
  }
  return {
    ...preview,
    captureScreen,
    emitPushMessage,
    closeSession: () => page.context().close(),
  };
}
