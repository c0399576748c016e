import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { Agent } from 'node:http';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';
import { sendAsPhone } from './standIns/networking';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Loading a file can block for so long that a kept connection has been closed unnoticed.
axios.defaults.httpAgent = new Agent({ keepAlive: false });
axios.defaults.transformRequest.push(sendAsPhone);

// The real server answers when it likes, so React cannot be told of every update beforehand.
const UNANNOUNCED_UPDATE = /not wrapped in act\(/;
const errors = [];
console.error = (...parts) => errors.push(format(...parts));

afterEach(() => {
  const unexpected = errors.splice(0).filter((error) => !UNANNOUNCED_UPDATE.test(error));
  if (unexpected.length > 0) throw new Error(`console.error:\n${unexpected.join('\n\n')}`);
});
