import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'planner', password: 'p@ss word' };
const smtpError = (message, responseCode) => Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback. It wants a login, and has no mailbox named "nobody". */
export async function startMailbox() {
  const mailbox = { mails: [], down: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect: (session, done) => done(mailbox.down ? smtpError('Try later', 421) : null),
    onAuth: ({ username, password }, session, done) =>
      username === LOGIN.username && password === LOGIN.password
        ? done(null, { user: username })
        : done(smtpError('Wrong login', 535)),
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('nobody@') ? smtpError('No such mailbox', 550) : null),
    async onData(stream, { envelope }, done) {
      const [from, to] = [envelope.mailFrom.address, envelope.rcptTo[0].address];
      mailbox.mails.push({ from, to, source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const login = `${LOGIN.username}:${encodeURIComponent(LOGIN.password)}`;
  return Object.assign(mailbox, {
    url: `smtp://${login}@127.0.0.1:${smtp.server.address().port}`,
    codeFor: (email) =>
      /code is (\d{6})/.exec(mailbox.mails.findLast(({ to }) => to === email).source)[1],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
