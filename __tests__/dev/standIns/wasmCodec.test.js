import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {describeCodecContract} from '../../support/codecContract';

describeCodecContract(createWasmCodec);
