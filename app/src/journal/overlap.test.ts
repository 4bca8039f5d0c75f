import { readAhead, writeBehind } from './overlap';

/** Calls that take a turn of the event loop, and a log of when each began and ended. */
function slowCalls(failing?: number) {
  const log: string[] = [];
  async function call(number: number) {
    log.push(`begin ${number}`);
    await new Promise((resume) => setTimeout(resume));
    log.push(`end ${number}`);
    if (number === failing) throw new Error('disk is full');
    return number;
  }
  return { log, call };
}

describe('reading ahead', () => {
  async function use({ log, call }, stopAt?: number) {
    async function* items() {
      for (const number of [1, 2, 3]) yield await call(number);
    }
    for await (const number of readAhead(items())) {
      log.push(`use ${number}`);
      if (number === stopAt) throw new Error('cancelled');
    }
  }

  test('asks for one item more than is in use', async () => {
    const calls = slowCalls();
    await use(calls);
    expect(calls.log.join()).toBe('begin 1,end 1,begin 2,use 1,end 2,begin 3,use 2,end 3,use 3');
  });

  test('leaves no call under way when it is stopped', async () => {
    const calls = slowCalls(2);
    await expect(use(calls, 1)).rejects.toThrow('cancelled');
    expect(calls.log.join()).toBe('begin 1,end 1,begin 2,use 1,end 2');
  });

  test('passes on a failure', () => expect(use(slowCalls(2))).rejects.toThrow('disk is full'));
});

describe('writing behind', () => {
  function write({ log, call }, stopAt?: number) {
    async function* batches() {
      for (const number of [1, 2, 3]) {
        if (number === stopAt) throw new Error('cancelled');
        log.push(`make ${number}`);
        yield number;
      }
    }
    return writeBehind({ run: call }, batches() as never);
  }

  test('makes a batch while the last is written, and writes one at a time', async () => {
    const calls = slowCalls();
    await write(calls);
    expect(calls.log.join()).toBe('make 1,begin 1,make 2,end 1,begin 2,make 3,end 2,begin 3,end 3');
  });

  test('leaves no call under way when it is stopped', async () => {
    const calls = slowCalls();
    await expect(write(calls, 2)).rejects.toThrow('cancelled');
    expect(calls.log.join()).toBe('make 1,begin 1,end 1');
  });

  test.each([1, 3])('writes nothing after batch %d fails', async (failing) => {
    const calls = slowCalls(failing);
    await expect(write(calls)).rejects.toThrow('disk is full');
    expect(calls.log.at(-1)).toBe(`end ${failing}`);
  });
});
