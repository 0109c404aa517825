import { generateLongText } from '../../../dev/scenarios/generateLongText';
import { NOW } from '../../builders';
import { listInvalidRecords } from './listInvalidRecords';

test('the long names and notes are within the limits of the forms', () => {
  expect(listInvalidRecords(generateLongText({ now: NOW }), NOW)).toEqual([]);
});
