import { toLocalDate } from '../../utils/dates';

const ID_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';
const ID_LENGTH = 21;

// Parameters of the Park-Miller generator.
const MULTIPLIER = 48271;
const MODULUS = 2147483647;

/** Creates a source of ids, numbers and dates that depends only on `seed` and `now`. */
export function createSampler({ seed, now }) {
  let state = (seed % (MODULUS - 1)) + 1;

  /** Returns an integer from `min` to `max`, both included. */
  function getInteger(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  const pickItem = items => items[getInteger(0, items.length - 1)];

  const getDay = (daysAgo, minuteOfDay) =>
    new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() - daysAgo,
      0,
      minuteOfDay,
    );

  return {
    getInteger,
    pickItem,
    createId: () =>
      Array.from({ length: ID_LENGTH }, () => pickItem(ID_ALPHABET)).join(''),
    getDate: daysAgo => toLocalDate(getDay(daysAgo, 0)),
    /** Returns a daytime instant of that day, never later than `now`. */
    getInstant(daysAgo) {
      const instant = getDay(daysAgo, getInteger(7 * 60, 21 * 60));
      return (instant < now ? instant : now).toISOString();
    },
  };
}
