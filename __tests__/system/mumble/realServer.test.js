import {startRealEnvironment} from '../../support/mumble/environments';
import {describeRealServerLimits} from '../../support/mumble/realServerLimits';
import {describeServerContract} from '../../support/mumble/serverContract';

describeServerContract(startRealEnvironment);
describe('limits', () => describeRealServerLimits(startRealEnvironment));
