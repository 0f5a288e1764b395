// Renders the icons, the splash image and the link preview image from the logo.
import { LOGO_SVG } from "../functions/domain/logo.js";
import { applyOpacity, colors } from "../styles/theme.js";
import { launchChromium } from "./chromium.js";

const BACKDROP = `
  radial-gradient(circle at 92% 4%, ${applyOpacity(colors.accent, 0.22)} 36vh, transparent 36.1vh),
  radial-gradient(circle at 0 92%, ${applyOpacity(colors.orangeText, 0.16)} 36vh, transparent 36.1vh),
  ${colors.background}`;

const WORDMARK_HTML = `<div>
  <div style="font-size: 120px; font-weight: 800; letter-spacing: -4px">Rimside</div>
  <div style="font-size: 38px; color: ${colors.secondary}">Know who's playing before you go.</div>
</div>`;

const IMAGES = [
  { path: "assets/icon.png", logoSize: 700, background: BACKDROP },
  // Android masks an adaptive icon and a splash image to a circle of about 60% of their width.
  { path: "assets/adaptive-icon.png", logoSize: 520 },
  { path: "assets/splash-icon.png", logoSize: 640 },
  {
    path: "functions/web/og-image.png",
    width: 1200,
    height: 630,
    logoSize: 280,
    background: BACKDROP,
    textHtml: WORDMARK_HTML,
  },
];

async function renderImage(browser, image) {
  const { path, width = 1024, height = 1024, logoSize, background = "none", textHtml = "" } = image;
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`
    <body style="display: flex; align-items: center; justify-content: center; gap: 32px; height: 100vh; margin: 0;
      font-family: system-ui; color: ${colors.title}; background: ${background}">
      <div style="width: ${logoSize}px">${LOGO_SVG}</div>${textHtml}
    </body>`);
  await page.screenshot({ path, omitBackground: background === "none" });
}

const browser = await launchChromium();
for (const image of IMAGES) await renderImage(browser, image);
await browser.close();
