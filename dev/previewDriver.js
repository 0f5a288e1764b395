import { PREVIEW_URL } from "./backend/expoServer.js";
import { waitForSignInCode } from "./backend/mailInbox.js";

const ACTION_TIMEOUT_MS = 30_000;

/** Opens the browser preview as a new device, and returns the page with helpers that drive it. */
export async function openPreview(browser, { path = "/", ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    timezoneId: "Europe/Lisbon",
    ...contextOptions,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors = [];
  page.on("pageerror", (error) => pageErrors.push(error.message));
  await page.goto(PREVIEW_URL + path);

  const tapControl = (name, role = "button") =>
    page.getByRole(role, { name, exact: true }).last().click();
  const fillField = (name, text) => page.getByLabel(name, { exact: true }).last().fill(text);
  const waitForText = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();

  return {
    page,
    pageErrors,
    tapControl,
    fillField,
    waitForText,
    openTab: (name) => page.getByRole("tab", { name }).click(),
    goBack: () => tapControl("Back"),

    async signInAsDemoPlayer(displayName) {
      await tapControl("Continue with Google");
      await tapControl(new RegExp(`^${displayName} `));
    },

    async signInByEmail(email) {
      await tapControl("Continue with e-mail");
      await fillField("E-mail", email);
      await tapControl("Send code");
      await fillField("Code", await waitForSignInCode(email));
    },
  };
}
