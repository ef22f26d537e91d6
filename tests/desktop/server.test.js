import { once } from 'node:events';
import fs from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import WebSocket from 'ws';
import { startDemo } from '../../bench/startDemo';
import { RealPhone } from '../support/RealPhone';

let phone;
let demo;
beforeAll(async () => {
  phone = new RealPhone();
  phone.write({
    'a#b%20c ñ.jpg': { content: 'picture', sizeBytes: 7 },
    'page.html': {},
    'SD/outside.jpg': {},
  });
  fs.symlinkSync(phone.locate('SD/outside.jpg'), phone.locate('link.jpg'));
  demo = await startDemo(phone.roots[0]);
});
afterAll(async () => {
  await demo.stop();
  phone.close();
});

async function request(path, headers = {}) {
  const [response] = await once(get(demo.address + path, { headers, agent: false }), 'response');
  return { status: response.statusCode, body: (await response.toArray()).join('') };
}

const media = path => request(`/media?${new URLSearchParams({ path })}`);

test('the demo listens on loopback, and serves media of its folder under any name', async () => {
  expect(demo.address).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(await media(phone.locate('a#b%20c ñ.jpg'))).toEqual({ status: 200, body: 'picture' });
});

test('it serves nothing else from the disk', async () => {
  const paths = ['page.html', 'link.jpg', 'SD/outside.jpg', 'missing.jpg', 'nul\0.jpg'].map(path =>
    phone.locate(path),
  );
  for (const path of [
    ...paths,
    `${phone.roots[0]}/../SD/outside.jpg`,
    join(process.cwd(), 'docs/screenshot.png'),
    '',
  ]) {
    expect([path, (await media(path)).status]).toEqual([path, 404]);
  }
  expect((await request('/package.json')).status).toBe(404);
});

test.each([
  [{ Host: 'example.test' }],
  [{ Origin: 'http://example.test' }],
  [{ Origin: 'null' }],
  [{ 'Sec-Fetch-Site': 'same-site' }],
])('it refuses a request with %j', async headers => {
  expect((await request('/computer', headers)).status).toBe(403);
});

test.each(['http://example.test', undefined])(
  'it refuses the engine to the origin %s',
  async origin => {
    const socket = new WebSocket(demo.address.replace('http', 'ws'), { origin });
    await expect(once(socket, 'open')).rejects.toThrow('403');
  },
);
