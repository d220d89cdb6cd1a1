import getPort from 'get-port';
import { connectAdmin } from '../backend/connectAdmin';
import { DEV_PORTS } from '../emulatorSettings';
import { simulateBooking } from '../simulate/simulateBooking';
import { simulateForm } from '../simulate/simulateForm';
import { simulateMessage } from '../simulate/simulateMessage';
import { simulatePayment } from '../simulate/simulatePayment';

const SIMULATIONS = new Map([
  ['booking', simulateBooking],
  ['message', simulateMessage],
  ['form', simulateForm],
  ['payment', simulatePayment],
]);

async function main() {
  const runSimulation = SIMULATIONS.get(process.argv[2] ?? '');
  if (!runSimulation) throw new Error(`Usage: npm run simulate -- ${[...SIMULATIONS.keys()].join(' | ')}`);
  if ((await getPort({ port: DEV_PORTS.firestore })) === DEV_PORTS.firestore) {
    throw new Error(`No emulator listens on port ${DEV_PORTS.firestore}. Start npm run dev first.`);
  }
  console.log(await runSimulation(connectAdmin(DEV_PORTS)));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
