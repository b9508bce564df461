import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { getListeningPort, LOOPBACK_HOST } from "./loopback-server";

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

interface MailCatcher {
  /** The environment variables that make the server send its mail here. */
  serverVariables: { SMTP_URL: string; MAIL_FROM: string };
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that passes each message to `onMail` and relays none. */
export async function startMailCatcher(onMail: (mail: ReceivedMail) => void): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        onMail({ recipient: envelope.rcptTo[0].address, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on("error", (error) => console.error(`Mail catcher: ${error.message}`));
  // Unreferenced, so that the process exits with the server and Metro.
  const listener = smtpServer.listen(0, LOOPBACK_HOST).unref();
  await once(listener, "listening");

  return {
    serverVariables: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${getListeningPort(listener)}`,
      MAIL_FROM: "Jackstand <no-reply@jackstand.example>",
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
