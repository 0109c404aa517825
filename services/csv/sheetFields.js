import {
  containsAnimalIds,
  containsEvents,
  containsExtraOunces,
  containsOutcomes,
  containsPrey,
  containsPreyCounts,
  containsPreyWeights,
  containsShedMarks,
  containsWeighDates,
} from './columnRecognizers';
import { EXPORT_FIELDS } from './exportFormat';

/** The sheet type of the app's own export, which holds every record type. */
export const EXPORT_SHEET_TYPE = 'export';

// `aliases` are the keys of a field's usual headers, best first: see
// headerNames.js. `recognize` can claim a column when no alias is present.
// An earlier field of a sheet takes a column before a later one.
const defineField = (name, kind, aliases, options) => ({
  name,
  kind,
  aliases: aliases.match(/\S+/g) ?? [],
  ...options,
});

const REQUIRED = { isRequired: true };

const NAME_ALIASES = `snakename animalname petname reptilename name snake animal
  pet reptile title nickname animalid snakeid id`;
const DATE_ALIASES = 'date datetime dateandtime timestamp day when logdate';
const WEIGHT_ALIASES = `weight bodyweight snakeweight currentweight lastweight
  latestweight mass wt`;
const WEIGH_DATE_ALIASES = `weighdate weightdate dateweighed weighedon weighed
  lastweighed weighindate`;

/** The keys of date headers that say nothing about the type of a sheet. */
export const PLAIN_DATE_KEYS = DATE_ALIASES.split(' ');

export const NAME_KEYS = NAME_ALIASES.split(/\s+/);

const SNAKE = defineField('name', 'text', NAME_ALIASES);
const ANIMAL_ID = defineField('animalId', 'text', 'animalid snakeid petid', {
  recognize: containsAnimalIds,
});
const OUNCES = defineField('ounces', 'number', '', {
  recognize: containsExtraOunces,
});
const SPECIES = defineField(
  'species',
  'text',
  'species speciesname commonname scientificname category breed',
);
const EVENT = defineField(
  'event',
  'text',
  'recordtype eventtype event activitytype activity logtype action',
  { recognize: containsEvents },
);
const UNIT = defineField('unit', 'text', 'unit units weightunit tempunit');
const NOTES = defineField(
  'notes',
  'text',
  'notes note comments comment remarks description details memo',
);

const LOG_FIELDS = [ANIMAL_ID, SPECIES, EVENT];

const SHEET_FIELDS = {
  snakes: [
    defineField('name', 'text', NAME_ALIASES, REQUIRED),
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
    OUNCES,
    defineField('grams', 'weight', WEIGHT_ALIASES),
    defineField('weighDate', 'date', WEIGH_DATE_ALIASES, {
      recognize: containsWeighDates,
    }),
    UNIT,
  ],
  weights: [
    SNAKE,
    defineField(
      'date',
      'date',
      `${WEIGH_DATE_ALIASES} ${DATE_ALIASES}`,
      REQUIRED,
    ),
    OUNCES,
    defineField('grams', 'weight', WEIGHT_ALIASES, REQUIRED),
    UNIT,
    ...LOG_FIELDS,
  ],
  feedings: [
    SNAKE,
    defineField(
      'date',
      'date',
      `feedingdate feeddate datefed fedon fedat dateoffered ${DATE_ALIASES}
      lastfed`,
      REQUIRED,
    ),
    defineField(
      'prey',
      'text',
      `preytype foodtype feedertype prey food feeder preyitem fooditem meal item`,
      { recognize: containsPrey },
    ),
    defineField(
      'preyGrams',
      'weight',
      'preyweight foodweight feederweight mealweight preygrams preymass',
      { recognize: containsPreyWeights },
    ),
    defineField(
      'preySize',
      'text',
      'preystage preysize foodsize feedersize mealsize stage size',
    ),
    defineField(
      'preyCount',
      'number',
      'preycount quantity qty count howmany numberofprey numberfed items',
      { recognize: containsPreyCounts },
    ),
    defineField(
      'outcome',
      'text',
      `outcome feedingoutcome ate ateit eaten accepted consumed acceptedrefused
      acceptedorrefused aterefused ateorrefused result feedingresult feedresult
      response feedingresponse feedresponse took taken dideat diditeat didheeat
      didsheeat eat success fed feedingstatus feedstatus status`,
      { recognize: containsOutcomes },
    ),
    defineField('refused', 'text', 'refused refusal rejected wasrefused'),
    defineField(
      'regurgitated',
      'text',
      'regurgitated regurgitation regurge regurg',
    ),
    NOTES,
    ...LOG_FIELDS,
  ],
  readings: [
    SNAKE,
    defineField(
      'date',
      'instant',
      `takenat readingdate recordedat ${DATE_ALIASES} time`,
      REQUIRED,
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
    ...LOG_FIELDS,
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
      REQUIRED,
    ),
    defineField('didShed', 'text', 'didshed shedding', {
      recognize: containsShedMarks,
    }),
    defineField(
      'quality',
      'text',
      `quality shedquality condition shedcondition complete completeshed
      onepiece result status`,
    ),
    NOTES,
    ...LOG_FIELDS,
  ],
};

/** The record types that a keeper's own sheet can hold. */
export const SHEET_TYPES = Object.keys(SHEET_FIELDS);

export function getSheetFields(sheetType) {
  return sheetType === EXPORT_SHEET_TYPE
    ? EXPORT_FIELDS
    : SHEET_FIELDS[sheetType];
}
