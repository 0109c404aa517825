import { addDays, toLocalDate } from '../utils/dates';

function describeMeasurementTime(takenAt, formatter) {
  const { t, today } = formatter;
  const date = toLocalDate(takenAt);
  if (date === today) {
    return t('advice.when.today', { time: formatter.formatTime(takenAt) });
  }
  return date === addDays(today, -1)
    ? t('advice.when.yesterday', { time: formatter.formatTime(takenAt) })
    : t('advice.when.date', { date: formatter.formatDate(date) });
}

function describeDangerousHeat({ measurements }, formatter) {
  const { t } = formatter;
  const observations = measurements.map(({ parameter, value, takenAt }) =>
    t(`advice.dangerousHeat.${parameter.name}`, {
      value: formatter.formatTemperature(value),
      when: describeMeasurementTime(takenAt, formatter),
    }),
  );
  return [...observations, t('advice.dangerousHeat.fix')];
}

function describeTemperature(recommendation, formatter) {
  const { code, value, distance, takenAt } = recommendation;
  const key = recommendation.isBelowBrumationMin
    ? 'advice.brumationLow.fix'
    : `advice.${code}.fix`;
  return [
    formatter.t(key, {
      value: formatter.formatTemperature(value),
      distance: formatter.formatTemperatureDifference(distance),
      when: describeMeasurementTime(takenAt, formatter),
    }),
  ];
}

function describeHumidity(recommendation, formatter) {
  const { t } = formatter;
  const { code, value, distance, takenAt, isHelpingShed } = recommendation;
  return [
    t(`advice.${code}.${isHelpingShed ? 'shedFix' : 'fix'}`, {
      value: formatter.formatPercent(value),
      distance: t('advice.humidityPoints', {
        count: distance,
        points: formatter.formatNumber(distance),
      }),
      when: describeMeasurementTime(takenAt, formatter),
    }),
  ];
}

function describeWeightLoss(recommendation, formatter) {
  const { code, earlierGrams, earlierDate, latestGrams } = recommendation;
  return [
    formatter.t(`advice.${code}.fix`, {
      earlierWeight: formatter.formatGrams(earlierGrams),
      date: formatter.formatDate(earlierDate),
      latestWeight: formatter.formatGrams(latestGrams),
    }),
  ];
}

function describeRegurgitation(recommendation, { t, formatDate }) {
  const { isRepeated, isResting, restEndDate } = recommendation;
  const nextStep = isResting
    ? t('advice.regurgitation.rest', { date: formatDate(restEndDate) })
    : t('advice.regurgitation.smallMeal');
  return isRepeated ? [t('advice.regurgitation.seeVet'), nextStep] : [nextStep];
}

function describeNextOffer(recommendation, { t, formatDate }) {
  if (recommendation.isShedding) {
    return recommendation.isLongOverdue
      ? t('advice.feedingOverdue.watchShed')
      : t('advice.feedingOverdue.duringShed');
  }
  if (recommendation.isWaitingAfterRefusal) {
    const date = formatDate(recommendation.nextOfferDate);
    return t('advice.feedingOverdue.offerLater', { date });
  }
  return recommendation.isWarmSideLow
    ? t('advice.feedingOverdue.offerWhenWarm')
    : t('advice.feedingOverdue.offerToday');
}

function describeFeedingOverdue(recommendation, formatter) {
  const { t } = formatter;
  const { severity, daysSinceMeal, isWarmSideLow } = recommendation;
  return [
    daysSinceMeal === null
      ? t('advice.feedingOverdue.noMeal')
      : t('advice.feedingOverdue.lastMeal', { dayCount: daysSinceMeal }),
    isWarmSideLow && t('advice.feedingOverdue.restoreHeat'),
    describeNextOffer(recommendation, formatter),
    severity === 'critical' && t('advice.feedingOverdue.critical'),
  ].filter(Boolean);
}

const describeProblemShed = ({ quality }, { t }) => [
  t(`advice.problemShed.${quality}`),
  t('advice.problemShed.fix'),
];

const describeOpenShed = ({ severity, dayNumber }, { t }) => [
  t(`advice.shedInProgress.${severity === 'warn' ? 'longFix' : 'fix'}`, {
    dayNumber,
  }),
];

function describeFeedingPause(recommendation, { t, formatDate }) {
  const { severity, reason, startDate, pausedDays } = recommendation;
  return [
    t(`advice.feedingPaused.${reason}`, { date: formatDate(startDate) }),
    severity === 'warn'
      ? t('advice.feedingPaused.longFix', { dayCount: pausedDays })
      : t('advice.feedingPaused.fix'),
  ];
}

/** For a fix whose placeholders are plain counts on `recommendation`. */
const describeWithCounts = (recommendation, { t }) => [
  t(`advice.${recommendation.code}.fix`, { replace: recommendation }),
];

// Each function returns the sentences of the fix.
const FIX_DESCRIBERS = {
  dangerousHeat: describeDangerousHeat,
  warmLow: describeTemperature,
  warmHigh: describeTemperature,
  coolLow: describeTemperature,
  coolHigh: describeTemperature,
  humidityLow: describeHumidity,
  humidityHigh: describeHumidity,
  noHabitat: describeWithCounts,
  weightLoss: describeWeightLoss,
  regurgitation: describeRegurgitation,
  feedingOverdue: describeFeedingOverdue,
  repeatedRefusals: describeWithCounts,
  longTermWeightLoss: describeWeightLoss,
  problemShed: describeProblemShed,
  shedInProgress: describeOpenShed,
  noReadings: describeWithCounts,
  staleReadings: describeWithCounts,
  feedingPaused: describeFeedingPause,
};

function getMessageKey({ code, isShedding, isLongOverdue }) {
  return code === 'feedingOverdue' && isShedding && isLongOverdue
    ? 'advice.feedingOverdue.duringShed'
    : `advice.${code}.message`;
}

export function describeRecommendation(recommendation, formatter) {
  const describeFix = FIX_DESCRIBERS[recommendation.code];
  return {
    message: formatter.t(getMessageKey(recommendation)),
    fix: describeFix(recommendation, formatter).join(' '),
  };
}
