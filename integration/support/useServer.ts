import { after, afterEach, before } from 'node:test';

import { openDatabase } from './database';
import { Phone } from './Phone';
import { ServerProcess } from './ServerProcess';

/** Runs one server on its own database for the test file. Phones are killed after each test. */
export function useServer() {
  const server = new ServerProcess(null);
  const phones = [];
  let database;

  before(async () => {
    database = await openDatabase();
    server.databaseUrl = database.url;
    await server.start();
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));
  after(async () => {
    await server.kill();
    await database.drop();
  });

  async function openPhone(member, phoneServer = server) {
    phones.push(await Phone.open(phoneServer, member));
    return phones.at(-1);
  }
  return { server, openPhone, getDatabase: () => database };
}
