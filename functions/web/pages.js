import * as logger from "firebase-functions/logger";
import { appStoreUrl, contactEmail, playStoreUrl, webOrigin } from "../common/configuration.js";
import { renderTemplate } from "../common/templates.js";
import { LOGO_SVG } from "../domain/logo.js";

const DEFAULT_DESCRIPTION = "Find pickup games near you, get fair teams and earn your rank.";

export function setSecurityHeaders(request, response, next) {
  response.set({
    "Content-Security-Policy":
      "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
  });
  next();
}

/** Sends a template inside the site's layout. `values` must have a `title`. */
export function sendPage(response, templateName, values) {
  const pageValues = {
    description: DEFAULT_DESCRIPTION,
    webOrigin: webOrigin.value(),
    pageUrl: webOrigin.value() + response.req.path,
    contactEmail: contactEmail.value(),
    appStoreUrl: appStoreUrl.value(),
    playStoreUrl: playStoreUrl.value(),
    ...values,
  };
  const contentHtml = renderTemplate(templateName, pageValues);
  response.set("Cache-Control", "no-cache");
  response.send(renderTemplate("layout", { ...pageValues, contentHtml, logoSvg: LOGO_SVG }));
}

export function createPageHandler(templateName, title) {
  return (request, response) => sendPage(response, templateName, { title });
}

export function sendNotFoundPage(request, response) {
  sendPage(response.status(404), "message", {
    title: "Page not found",
    description: "Check that you have the whole link.",
  });
}

export function sendErrorPage(error, request, response, next) {
  if (response.headersSent) return next(error);
  // Express reports a path with malformed percent-encoding as a URIError.
  if (error instanceof URIError) return sendNotFoundPage(request, response);
  logger.error(error);
  return sendPage(response.status(500), "message", {
    title: "Something went wrong",
    description: "Reload the page in a moment.",
  });
}
