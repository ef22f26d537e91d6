import { Owner } from './Owner';
import { RealPhone } from './RealPhone';

/** Gives each test of a file a fresh real phone, and `scanned`, which writes files to it and scans. */
export function withRealPhone(onPhone, Phone = RealPhone) {
  let phone;
  beforeEach(() => {
    phone = new Phone();
    onPhone(phone);
  });
  afterEach(() => phone.close());
  return async function scanned(files, services) {
    phone.write(files);
    return (await Owner.of(phone, services)).scan();
  };
}

/** The spec of a copy of one and the same picture. */
export const copy = (ageDays, more) => ({ content: 'A', ageDays, ...more });
