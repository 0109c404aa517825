import { StyleSheet, TextInput } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';

/** A themed TextInput that fills an InputFrame. */
export default function InputText(inputProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    // InputFrame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    verticalAlign: 'top',
  },
});
