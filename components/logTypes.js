/** The icon and the form's route of each log type. */
export const LOG_APPEARANCE = {
  readings: { icon: 'thermometer', route: 'LogReading' },
  weights: { icon: 'scale', route: 'LogWeight' },
  feedings: { icon: 'restaurant', route: 'LogFeeding' },
  sheds: { icon: 'sparkles', route: 'LogShed' },
  healthNotes: { icon: 'medkit', route: 'LogHealthNote' },
};
