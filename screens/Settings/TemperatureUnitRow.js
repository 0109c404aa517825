import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import SegmentedControl from '../../components/SegmentedControl';
import { useSave } from '../../hooks/useSave';
import { TEMPERATURE_UNITS } from '../../services/recordTypes';
import { updateSettings } from '../../store/collectionThunks';
import { selectSettings } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

const UNIT_OPTIONS = TEMPERATURE_UNITS.map(unit => ({
  value: unit,
  label: `°${unit}`,
}));

export default function TemperatureUnitRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { save } = useSave();
  const { tempUnit } = useSelector(selectSettings);

  const saveUnit = unit =>
    save(() => dispatch(updateSettings({ tempUnit: unit })));

  return (
    <ListRow
      icon="thermometer"
      style={styles.row}
      title={t('settings.temperatureUnit')}
      trailing={
        <SegmentedControl
          label={t('settings.temperatureUnit')}
          options={UNIT_OPTIONS}
          value={tempUnit}
          onChange={saveUnit}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  control: { minWidth: '45%' },
});
