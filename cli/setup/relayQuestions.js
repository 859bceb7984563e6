import { parseBoardSpec } from '../../hub/drivers/specs.js';
import { NONE, numberBetween } from '../options.js';
import { askText, choose, confirm } from './prompts.js';
import { askSerialPort } from './serialQuestion.js';

const boardSpec = (spec) => parseBoardSpec(spec) && spec;
const askUnit = () => askText("The board's Modbus address", 1, numberBetween(0, 255, { whole: true }));

async function askSerialBoard({ rigctld }) {
  const port = await askSerialPort("Which serial adapter is the board's?", rigctld);
  const baud = await askText('Its baud rate', 9600, numberBetween(1200, 921_600, { whole: true }));
  return `modbus-rtu:${port}?baud=${baud}&unit=${await askUnit()}`;
}

const askNetworkBoard = (kind) => async () => {
  const question = 'Its address and port, such as 192.168.1.200:502';
  const spec = await askText(question, '', (text) => boardSpec(`${kind}://${text}`));
  return `${spec}?unit=${await askUnit()}`;
};

async function askGpioBoard() {
  const question = 'The chip, and the line of each channel in order';
  const spec = await askText(question, 'gpiochip0/5,6,13', (text) => boardSpec(`gpio:${text}`));
  return (await confirm('Does a low level switch a relay on?', false)) ? `${spec}?active-low` : spec;
}

const BOARDS = [
  [() => NONE, 'There is none'],
  [askSerialBoard, 'Modbus RTU, on a serial adapter'],
  [askNetworkBoard('modbus-tcp'), 'Modbus TCP'],
  [askNetworkBoard('modbus-rtu-tcp'), 'Modbus RTU over TCP', 'also called transparent mode'],
  [askGpioBoard, 'GPIO pins'],
  [() => askText('The value for --relays', '', boardSpec), 'Another…'],
];

export const RELAY_QUESTIONS = {
  async relays(settings) {
    const asItIs = settings.relays && [false, `As now: ${settings.relays}`];
    const askDetails = await choose('Which relay board switches the devices?', [asItIs, ...BOARDS]);
    return askDetails && { relays: await askDetails(settings), relaysActiveLow: false };
  },
};
