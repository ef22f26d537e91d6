import { describeStorageContract } from 'storage-module/testing/describeStorageContract';
import { StandInPhone } from 'storage-module/testing/StandInPhone';
import { RealPhone } from '../support/RealPhone';

describeStorageContract('the stand-in', () => new StandInPhone());
describeStorageContract('the real engine', () => new RealPhone());
