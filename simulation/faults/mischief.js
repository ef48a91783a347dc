import { weathers } from "../rig/weather.js";

/** Everything that goes wrong on one device: on each request and storage call, and whenever `strike` is called. */
export function createMischief({ device, dice, clock }) {
  const roughness = dice.pick([0.1, 0.3, 0.6]);
  let callsUntilCrash = Infinity;
  let offlineUntil = 0;
  let isOver = false;

  device.cacheBudget = dice.pick([undefined, undefined, 4000]);

  device.weather = (passage) => {
    if (isOver) return weathers.clear(passage);
    if (clock.now() < offlineUntil) return weathers.dropsRequests(passage);
    return (dice.chance(roughness) ? dice.pick(Object.values(weathers)) : weathers.clear)(passage);
  };

  device.aroundStorage = async (_name, call) => {
    if (!isOver && dice.chance(0.15)) await clock.sleep(dice.below(200));
    if (!isOver && callsUntilCrash-- === 0) device.kill();
    return call();
  };

  const freeStorage = () => (device.disk.quota = Infinity);

  function fillStorage() {
    device.disk.quota = device.disk.size() * dice.pick([0, 0.6, 1]) + dice.below(300);
    clock.setTimeout(freeStorage, dice.below(10_000));
  }

  const blows = [
    [4, () => (callsUntilCrash = dice.below(8))],
    [1, device.kill],
    [2, () => (offlineUntil = clock.now() + dice.below(15_000))],
    [2, fillStorage],
    [1, () => clock.inAnInstant(device.expireSession)],
    [1, () => (device.clockError -= 3_600_000)],
  ];

  return {
    strike: () => void dice.weighted(blows)(),
    end() {
      isOver = true;
      freeStorage();
    },
  };
}
