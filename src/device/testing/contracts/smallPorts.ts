export const SECRETS = {
  'are null until stored and after removal': [
    [null, 'pässword 🔑', '', null],
    async ({ secrets }) => {
      const seen = [await secrets.get('a')];
      for (const value of ['pässword 🔑', '']) {
        await secrets.set('a', value);
        seen.push(await secrets.get('a'));
      }
      await secrets.remove('a');
      await secrets.remove('neverStored');
      return [...seen, await secrets.get('a')];
    },
  ],
};

export const PREFERENCES = {
  'are read at once, and clearing them leaves the secrets': [
    { a: 'dark', removed: null, cleared: null, secret: 'kept' },
    async ({ preferences, secrets }) => {
      await secrets.set('a', 'kept');
      preferences.set('a', 'dark');
      preferences.set('b', 'gone');
      preferences.remove('b');
      const before = { a: preferences.get('a'), removed: preferences.get('b') };
      await preferences.clear();
      return { ...before, cleared: preferences.get('a'), secret: await secrets.get('a') };
    },
  ],
};

export const NETWORK = {
  'reports going offline and coming back': [
    [true, false, true],
    async ({ network, setOnline }) => {
      const seen = [(await network.current()).online];
      for (const online of [false, true]) {
        let unsubscribe;
        const reported = new Promise((resolve) => {
          unsubscribe = network.subscribe((state) => state.online === online && resolve());
        });
        await setOnline(online);
        await reported;
        unsubscribe();
        seen.push((await network.current()).online);
      }
      return seen;
    },
  ],
};

export const CLOCK = {
  'runs timers in order, except a cancelled one': [
    ['first', 'last'],
    ({ clock }) =>
      new Promise((resolve) => {
        const ran = [];
        clock.after(1, () => ran.push('cancelled'))();
        clock.after(1, () => ran.push('first'));
        clock.after(20, () => resolve([...ran, 'last']));
      }),
  ],
};

export const RANDOM = {
  'gives two hex digits a byte, and never the same key twice': [
    50,
    ({ random }) => new Set(Array.from({ length: 50 }, () => random.hex(32).match(/^[0-9a-f]{64}$/)?.[0])).size,
  ],
};
