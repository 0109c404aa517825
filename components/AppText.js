import { Text } from 'react-native';
import { useColors } from '../hooks/useColors';
import { TEXT_VARIANTS } from '../theme/typography';

/** `variant` is a key of TEXT_VARIANTS; `color` is a palette token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
