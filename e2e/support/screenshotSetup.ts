import { seedTestDatabase } from '../../dev/servers/testServer';
import { startServers } from './servers';

export default async function setUpScreenshots() {
  const stopServers = await startServers('screenshots');
  seedTestDatabase('screenshots');
  return stopServers;
}
