import nodemailer from "nodemailer";
import { SECOND_MS } from "../domain/durations.js";
import { mailFrom, smtpUrl } from "./configuration.js";
import { renderTemplate } from "./templates.js";

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Sends one message as both plain text and HTML.
 *
 * @param {{ to: string, subject: string, title: string, body: string, gameUrl?: string, unsubscribeUrl?: string }} message
 */
export async function sendMail({ to, subject, ...content }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mailFrom.value(),
    to: { address: to },
    subject,
    text: formatPlainText(content),
    html: renderTemplate("mail", content),
    headers: content.unsubscribeUrl && {
      "List-Unsubscribe": `<${content.unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  });
}

function formatPlainText({ title, body, gameUrl, unsubscribeUrl }) {
  return [
    title,
    body,
    gameUrl && `Open the game: ${gameUrl}`,
    unsubscribeUrl && `Unsubscribe from game e-mails: ${unsubscribeUrl}`,
  ]
    .filter(Boolean)
    .join("\n\n");
}
