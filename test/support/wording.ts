import '@/wording/language';

// Asked for late, so that a test file can mock what the words import.
const explain = (error) => jest.requireActual('@/wording/problems').explain(error);

expect.extend({
  /** `toThrow`, but on the words that the owner would read. Takes a function, or follows `rejects`. */
  toRefuse(received, words) {
    let error = received;
    if (typeof received === 'function') {
      try {
        received();
        return { pass: false, message: () => 'Nothing was refused' };
      } catch (thrown) {
        error = thrown;
      }
    }
    const said = explain(error);
    const pass = typeof words === 'string' ? said.includes(words) : words.test(said);
    return { pass, message: () => `Expected: ${words}\nSaid: ${said}` };
  },
});
