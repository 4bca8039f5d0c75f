import fc from 'fast-check';
import { mailtoUrl, unsentMessage } from './formats';

const FILE = { name: 'chart.png', type: 'image/png', bytes: Uint8Array.from({ length: 500 }, (_, at) => at) };
const typed = fc.string({ unit: fc.constantFrom(...'ab é寿🙂\r\n?&=%,;:#', 'Bcc: x@y.z'), maxLength: 40 });
const headersOf = (message) => message.split('\r\n\r\n')[0].split(/\r\n(?! )/);

test.each(['a@b.co,c@d.co', 'a@b.co?bcc=c@d.co', 'a@b.co\r\nBcc: c@d.co', 'a@b.co; c@d.co'])(
  'refuses %j as a recipient',
  (to) => {
    expect(() => mailtoUrl({ to })).toRefuse(/one address/);
    expect(() => unsentMessage({ to }, FILE)).toRefuse(/one address/);
  },
);

test('an odd but real address stays one address', () => {
  expect(mailtoUrl({ to: ' a+b?cc=c%2C@d.co ' })).toBe('mailto:a%2Bb%3Fcc%3Dc%252C@d.co');
});

test('no subject adds a parameter or a header', () => {
  fc.assert(
    fc.property(typed, (text) => {
      const subject = `x${text}`;
      const oneLine = subject.replace(/\s+/g, ' ');
      expect([...new URL(mailtoUrl({ subject })).searchParams]).toEqual([['subject', oneLine]]);
      const headers = headersOf(unsentMessage({ subject }, FILE));
      expect(headers.map((header) => header.split(':')[0])).toEqual([
        'X-Unsent',
        'Subject',
        'MIME-Version',
        'Content-Type',
      ]);
      const read = headers[1].replace(/=\?UTF-8\?B\?(.*?)\?=(\r\n )?/g, (_, word) =>
        Buffer.from(word, 'base64').toString(),
      );
      expect(read.replace(/ +/g, ' ')).toBe(`Subject: ${oneLine}`);
    }),
    { seed: 1 },
  );
});

test('the attachment comes back whole, from lines that mail allows', () => {
  const message = unsentMessage({}, FILE);
  expect(Buffer.from(/base64\r\n\r\n([^-]+)/.exec(message)[1], 'base64')).toEqual(Buffer.from(FILE.bytes));
  expect(message.split('\r\n').filter((line) => line.length > 76)).toEqual([]);
});
