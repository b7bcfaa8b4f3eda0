import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { freePort } from './commandLine';

/** Stands on loopback between a server and PostgreSQL, so that the database can fail without troubling other tests. */
export async function relayTo(databaseUrl) {
  const [target, relayed] = [new URL(databaseUrl), new URL(databaseUrl)];
  relayed.host = `127.0.0.1:${await freePort()}`;
  const links = new Set();
  let isHanging = false;
  let fatalText;

  const relay = createServer({ allowHalfOpen: true }, near => {
    const far = connect(Number(target.port || 5432), target.hostname);
    const link = { isDead: isHanging, close: () => [near, far].forEach(socket => socket.destroy()) };
    links.add(link);
    near.on('data', bytes => {
      if (fatalText && bytes.includes(fatalText)) [link.isDead, fatalText] = [true, undefined];
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', bytes => link.isDead || to.write(bytes));
      for (const event of ['end', 'error']) from.on(event, () => link.isDead || to.end());
    }
  });

  async function mend() {
    isHanging = false;
    if (!relay.listening) await once(relay.listen(Number(relayed.port), '127.0.0.1'), 'listening');
  }
  await mend();
  return {
    url: relayed.href,
    /** Lets new connections through. Those that hung stay so. */
    mend,
    /** Closes every connection and refuses new ones. */
    cut: () => (relay.close(), links.forEach(link => link.close())),
    /** Passes nothing more, and closes nothing. */
    hang: () => ((isHanging = true), links.forEach(link => (link.isDead = true))),
    /** The same, for only the next connection that sends this text. */
    hangAt: text => void (fatalText = text),
  };
}
