import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import Icon from './Icon';

/** An icon on a disc. */
export default function IconBadge({
  icon,
  size = 36,
  color = 'accent',
  background = 'surfaceRaised',
}) {
  const colors = useColors();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.badge, disc]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
