import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const PASSWORD = 'p@ss/word';

/** A loopback SMTP server that requires a login and keeps the messages it receives. */
export async function startSmtpInbox() {
  const messages: { to: string; content: string }[] = [];
  let server: SMTPServer;
  let port = 0;

  async function startServer() {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, callback) =>
        callback(null, { user: password === PASSWORD && username }),
      async onData(stream, { envelope }, callback) {
        messages.push({ to: envelope.rcptTo[0].address, content: await text(stream) });
        callback();
      },
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  await startServer();
  return {
    url: `smtp://suindara:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    messages,
    /** Starts again on the same port after `stopServer`. */
    startServer,
    stopServer: () => new Promise((resolve) => server.close(resolve)),
    getSignInCode: (email: string) =>
      /^\d{6}$/m.exec(messages.findLast(({ to }) => to === email).content)[0],
  };
}
