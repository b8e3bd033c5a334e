import { startServers } from './servers';

export default function setUpTests() {
  return startServers('e2e');
}
