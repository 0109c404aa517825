import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import InputFrame from './InputFrame';

/** Shows `text`, or `placeholder` without one, and opens a picker on press. */
export default function PickerInput({
  label,
  text,
  placeholder,
  icon,
  isInvalid,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const isClearable = Boolean(onClear && text);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <InputFrame isInvalid={isInvalid} style={styles.frame}>
      <Touchable
        aria-label={t('common.labelledValue', {
          label,
          value: text || placeholder,
        })}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText
          variant="input"
          color={text ? 'text' : 'textMuted'}
          style={styles.text}
        >
          {text || placeholder}
        </AppText>
        {!isClearable && <Icon name={icon} color="textMuted" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clear', { label })}
          onPress={onClear}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, gap: 0 },
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
