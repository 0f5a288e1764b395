import { once } from "node:events";
import express from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST, PORTS } from "../localProject.js";
import { startHttpServer } from "./processes.js";

/**
 * Starts an SMTP server that delivers nowhere, and its HTTP inbox. Returns a function that stops both.
 *
 * `GET /?to=ADDRESS` lists messages. `PUT /outages/ADDRESS` makes the server refuse that
 * recipient with a temporary error, until `DELETE /outages/ADDRESS`.
 */
export async function startMailServer(onMessage) {
  const messages = [];
  const refusedAddresses = new Set();

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      callback(
        refusedAddresses.has(address) &&
          Object.assign(new Error("Try again later"), { responseCode: 451 }),
      );
    },
    async onData(stream, session, callback) {
      const { subject, text, html, headerLines } = await simpleParser(stream);
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      messages.push({
        recipients,
        subject,
        text,
        html,
        headers: headerLines.map(({ line }) => line),
      });
      onMessage?.(messages.at(-1));
      callback();
    },
  });
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), "listening");

  const inbox = express();
  inbox.get("/", ({ query }, response) => {
    response.json(messages.filter(({ recipients }) => !query.to || recipients.includes(query.to)));
  });
  inbox.put("/outages/:address", ({ params }, response) => {
    refusedAddresses.add(params.address);
    response.end();
  });
  inbox.delete("/outages/:address", ({ params }, response) => {
    refusedAddresses.delete(params.address);
    response.end();
  });
  const stopInbox = await startHttpServer(inbox, PORTS.mailInbox, LOOPBACK_HOST);

  return function stopMailServer() {
    smtpServer.close();
    stopInbox();
  };
}
