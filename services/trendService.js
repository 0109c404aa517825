import moment from 'moment';
import { parseLocalDate, toLocalDate } from '../utils/dates';

// A trend is a list of points, { time: Date, value }, oldest first. Its length
// is bounded, so drawing a chart costs the same for a log of any size.

export const WEIGHT_RANGES = ['threeMonths', 'oneYear', 'all'];
export const MIN_TREND_POINT_COUNT = 2;
export const MAX_WEIGHT_POINT_COUNT = 50;
export const MAX_READING_POINT_COUNT = 30;

const RANGE_MONTH_COUNTS = { threeMonths: 3, oneYear: 12 };
const DAY_LABEL_MONTH_COUNT = 6;
const MIN_LABEL_GAP_RATIO = 0.28;

const subtractMonths = (date, monthCount) =>
  toLocalDate(moment(parseLocalDate(date)).subtract(monthCount, 'months'));

/** For 'all' this is '', which sorts before every date. */
const getRangeStartDate = (range, today) =>
  range === 'all' ? '' : subtractMonths(today, RANGE_MONTH_COUNTS[range]);

/**
 * Returns the shortest range that has a trend, or null when `weights`
 * (newest first) has fewer than two different dates.
 */
export function findShortestWeightRange(weights, today) {
  const earlierWeight = weights.find(weight => weight.date !== weights[0].date);
  return earlierWeight
    ? WEIGHT_RANGES.find(
        range => earlierWeight.date >= getRangeStartDate(range, today),
      )
    : null;
}

/** Keeps the last entry of each date from `startDate` on, newest first. */
function listDailyWeights(weights, startDate) {
  const dailyWeights = [];
  let previousDate = null;
  for (const weight of weights) {
    if (weight.date < startDate) {
      break;
    }
    if (weight.date !== previousDate) {
      dailyWeights.push(weight);
    }
    previousDate = weight.date;
  }
  return dailyWeights;
}

/** Returns the lightest and heaviest of `weights`, in their original order. */
function keepExtremes(weights) {
  let lightest = weights[0];
  let heaviest = weights[0];
  for (const weight of weights) {
    lightest = weight.grams < lightest.grams ? weight : lightest;
    heaviest = weight.grams > heaviest.grams ? weight : heaviest;
  }
  return weights.filter(weight => weight === lightest || weight === heaviest);
}

/** Keeps both ends and the extremes of each bucket, so no dip is hidden. */
function downsampleWeights(weights) {
  if (weights.length <= MAX_WEIGHT_POINT_COUNT) {
    return weights;
  }
  const innerWeights = weights.slice(1, -1);
  const bucketCount = (MAX_WEIGHT_POINT_COUNT - 2) / 2;
  const bucketSize = Math.ceil(innerWeights.length / bucketCount);
  const extremes = [];
  for (let index = 0; index < innerWeights.length; index += bucketSize) {
    extremes.push(
      ...keepExtremes(innerWeights.slice(index, index + bucketSize)),
    );
  }
  return [weights[0], ...extremes, weights[weights.length - 1]];
}

/** Returns one point, in grams, for each date of `weights` in `range`. */
export function computeWeightTrend(weights, range, today) {
  const dailyWeights = listDailyWeights(
    weights,
    getRangeStartDate(range, today),
  );
  return downsampleWeights(dailyWeights)
    .map(({ date, grams }) => ({ time: parseLocalDate(date), value: grams }))
    .reverse();
}

/** Returns the latest values of `readingField`, skipping blanks. */
export function computeReadingTrend(readings, readingField) {
  const points = [];
  for (const reading of readings) {
    if (points.length === MAX_READING_POINT_COUNT) {
      break;
    }
    if (reading[readingField] !== null) {
      points.push({
        time: new Date(reading.takenAt),
        value: reading[readingField],
      });
    }
  }
  return points.reverse();
}

export function summarizeTrend(points) {
  const values = points.map(point => point.value);
  return {
    first: points[0],
    last: points[points.length - 1],
    minValue: Math.min(...values),
    maxValue: Math.max(...values),
  };
}

function getTimeLabelFormat(first, last, formatter) {
  const startDate = toLocalDate(first.time);
  if (startDate < subtractMonths(formatter.today, DAY_LABEL_MONTH_COUNT)) {
    return time => formatter.formatMonthYear(toLocalDate(time));
  }
  return startDate === toLocalDate(last.time)
    ? formatter.formatTime
    : time => formatter.formatDayMonth(toLocalDate(time));
}

/**
 * Returns a time axis label for each of `points`. The chart draws a repeated
 * label only once, so a point too close to a labelled one repeats its label.
 */
export function listTimeLabels(points, formatter) {
  const { first, last } = summarizeTrend(points);
  const formatLabel = getTimeLabelFormat(first, last, formatter);
  const minGap = (last.time - first.time) * MIN_LABEL_GAP_RATIO;
  const labels = [];
  let labelledTime = first.time;
  let label = formatLabel(first.time);
  for (const point of points) {
    const hasRoom =
      point.time - labelledTime >= minGap && last.time - point.time >= minGap;
    if (hasRoom || point === last) {
      labelledTime = point.time;
      label = formatLabel(point.time);
    }
    labels.push(label);
  }
  return labels;
}
