import {startFakeEnvironment} from '../support/mumble/environments';
import {describeServerContract} from '../support/mumble/serverContract';

describeServerContract(startFakeEnvironment);
