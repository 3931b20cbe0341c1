/**
 * Hands stand-ins to the dev entry point. In the page, `world.failing` names the operations that
 * fail, `world.reported` collects what the monitor gets, and `world.asked` the ad placements.
 */
export function handIn(page, options = {}) {
  return page.addInitScript(({ ad, newerDatabase }) => {
    const world = (globalThis.world = { failing: [], reported: [], asked: [] });
    const fallible = (port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, operation]) => [
          name,
          async (...args) => {
            if (world.failing.includes(name)) throw new Error(`${name} ${JSON.stringify(args)}`);
            return world[name] ?? operation(...args);
          },
        ]),
      );
    const loaded = { Banner: () => 'Advertisement' };
    const broken = () => {
      throw new Error('The ad broke');
    };
    const ads = {
      loaded: async () => loaded,
      late: () => new Promise((resolve) => (world.deliverAd = () => resolve(loaded))),
      fails: async () => broken(),
      throws: broken,
      'never answers': () => new Promise(() => {}),
      'cannot be drawn': async () => ({ Banner: broken }),
    };
    globalThis.wearlineStandIns = (ports, sqlite) => ({
      async openGarage() {
        if (newerDatabase) {
          const database = await sqlite.openDatabaseAsync('wearline.db');
          await database.execAsync('PRAGMA user_version = 99');
          await database.closeAsync();
        }
        return fallible(await ports.openGarage());
      },
      keyValue: fallible(ports.keyValue),
      photos: fallible(ports.photos),
      monitor: { report: (error) => world.reported.push(error.stack) },
      ads: ad && {
        show(placement) {
          world.asked.push(placement);
          return ads[ad]();
        },
      },
    });
  }, options);
}

export const failing = (page, ...names) =>
  page.evaluate((list) => (globalThis.world.failing = list), names);

export const fromWorld = (page, key) => page.evaluate((name) => globalThis.world[name], key);
