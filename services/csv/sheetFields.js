import { EXPORT_FIELDS } from './exportFormat';

/** The sheet type of the app's own export, which holds every record type. */
export const EXPORT_SHEET_TYPE = 'export';

// `aliases` are a field's usual headers, best first, in the form that
// `normalizeHeader` returns: lower case, without spaces, punctuation or units.
const defineField = (name, kind, aliases, isRequired = false) => ({
  name,
  kind,
  aliases: aliases.trim().split(/\s+/),
  isRequired,
});

const NAME_ALIASES = `snakename animalname petname reptilename name snake animal
  pet reptile title nickname animalid snakeid id`;
const DATE_ALIASES = 'date datetime dateandtime timestamp day when logdate';
const WEIGHT_ALIASES = `weight bodyweight snakeweight currentweight lastweight
  latestweight mass wt grams g kg oz lb lbs`;
const WEIGH_DATE_ALIASES = `weighdate weightdate dateweighed weighedon weighed
  lastweighed weighindate`;

const SNAKE = defineField('name', 'text', NAME_ALIASES);
const SPECIES = defineField(
  'species',
  'text',
  'species speciesname commonname scientificname category breed',
);
const EVENT = defineField(
  'event',
  'text',
  'recordtype eventtype event activitytype activity logtype action',
);
const UNIT = defineField('unit', 'text', 'unit units weightunit tempunit');
const NOTES = defineField(
  'notes',
  'text',
  'notes note comments comment remarks description details memo',
);

const SHEET_FIELDS = {
  snakes: [
    defineField('name', 'text', NAME_ALIASES, true),
    { ...SPECIES, aliases: [...SPECIES.aliases, 'type', 'kind'] },
    defineField('sex', 'text', 'sex gender'),
    defineField(
      'hatchDate',
      'date',
      `hatchdate dob dateofbirth birthdate birthday hatched born hatch
      datehatched hatchday hatchyear yearofbirth`,
    ),
    defineField('morph', 'text', 'morph morphs traits genetics genes'),
    defineField('rack', 'text', 'rack rackname location enclosure tub'),
    defineField('grams', 'weight', WEIGHT_ALIASES),
    defineField('weighDate', 'date', WEIGH_DATE_ALIASES),
    UNIT,
  ],
  weights: [
    SNAKE,
    defineField('date', 'date', `${WEIGH_DATE_ALIASES} ${DATE_ALIASES}`, true),
    defineField('grams', 'weight', WEIGHT_ALIASES, true),
    UNIT,
    SPECIES,
    EVENT,
  ],
  feedings: [
    SNAKE,
    defineField(
      'date',
      'date',
      `feedingdate feeddate datefed fedon fedat dateoffered ${DATE_ALIASES}
      lastfed`,
      true,
    ),
    defineField(
      'prey',
      'text',
      `preytype foodtype feedertype prey food feeder preyitem fooditem meal item`,
    ),
    defineField(
      'preySize',
      'text',
      'preystage preysize foodsize feedersize mealsize stage size',
    ),
    defineField(
      'preyGrams',
      'weight',
      'preyweight foodweight feederweight mealweight preygrams preymass',
    ),
    defineField(
      'preyCount',
      'number',
      'preycount quantity qty count howmany number amount items',
    ),
    defineField(
      'outcome',
      'text',
      `outcome ate eaten accepted result response took taken dideat eat success
      fed status`,
    ),
    defineField('refused', 'text', 'refused refusal rejected wasrefused'),
    defineField('regurgitated', 'text', 'regurgitated regurgitation regurge'),
    NOTES,
    SPECIES,
    EVENT,
  ],
  readings: [
    SNAKE,
    defineField(
      'date',
      'instant',
      `takenat readingdate recordedat ${DATE_ALIASES} time`,
      true,
    ),
    defineField('time', 'text', 'time timeofday hour'),
    defineField(
      'warmC',
      'temperature',
      `warmside hotside warm hot warmend hotend hotspot basking baskingspot temp
      temperature`,
    ),
    defineField(
      'coolC',
      'temperature',
      'coolside coldside cool cold coolend coldend',
    ),
    defineField('humidity', 'percent', 'humidity relativehumidity rh hum'),
    UNIT,
    SPECIES,
    EVENT,
  ],
  sheds: [
    SNAKE,
    defineField(
      'startDate',
      'date',
      `startdate shedstartdate shedstart start started bluedate inblue blue
      wentblue dateinblue eyescloudy eyeclouding cloudy opaque from`,
    ),
    defineField(
      'endDate',
      'date',
      `enddate shedenddate shedend completiondate completeddate datecompleted
      finishdate sheddate dateshed sheddingdate shedon end ended finished
      ${DATE_ALIASES} completed shed lastshed to`,
      true,
    ),
    defineField(
      'quality',
      'text',
      `quality shedquality condition shedcondition complete completeshed
      onepiece result status`,
    ),
    NOTES,
    SPECIES,
    EVENT,
  ],
};

/** The record types that a keeper's own sheet can hold. */
export const SHEET_TYPES = Object.keys(SHEET_FIELDS);

export function getSheetFields(sheetType) {
  return sheetType === EXPORT_SHEET_TYPE
    ? EXPORT_FIELDS
    : SHEET_FIELDS[sheetType];
}
