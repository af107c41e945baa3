import {startRealEnvironment} from '../support/mumble/environments';
import {describeRealServerLimits} from '../support/mumble/realServerLimits';
import {describeServerContract} from '../support/mumble/serverContract';
import {getChroot} from './support/chroot';

const startEnvironment = () => startRealEnvironment({chroot: getChroot()});

describeServerContract(startEnvironment);
describe('limits', () => describeRealServerLimits(startEnvironment));
