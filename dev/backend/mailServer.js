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
 * recipient with a temporary error, until a `DELETE`; a `GET` counts the refusals.
 */
export async function startMailServer(onMessage) {
  const messages = [];
  const refusalCountByAddress = new Map();

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      if (!refusalCountByAddress.has(address)) return callback();
      refusalCountByAddress.set(address, refusalCountByAddress.get(address) + 1);
      return callback(Object.assign(new Error("Try again later"), { responseCode: 451 }));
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
    refusalCountByAddress.set(params.address, 0);
    response.end();
  });
  inbox.get("/outages/:address", ({ params }, response) => {
    response.json(refusalCountByAddress.get(params.address));
  });
  inbox.delete("/outages/:address", ({ params }, response) => {
    refusalCountByAddress.delete(params.address);
    response.end();
  });
  const stopInbox = await startHttpServer(inbox, PORTS.mailInbox, LOOPBACK_HOST);

  return function stopMailServer() {
    smtpServer.close();
    stopInbox();
  };
}
