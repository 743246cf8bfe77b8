import { systemClock } from './clock';
import { LIVE_ENDPOINTS } from './sources';
import { checkEndpoints } from './sources/checkEndpoints';
import { createMemoryCooldownStore } from './sources/memoryCooldownStore';

const options = {
  endpoints: LIVE_ENDPOINTS,
  cooldownStore: createMemoryCooldownStore(),
  clock: systemClock,
};

checkEndpoints(options, console.log).then((failureCount) => {
  process.exitCode = failureCount === 0 ? 0 : 1;
});
