import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';

/** A circle that centers and clips its children; `background` is a palette token. */
export default function Disc({ size, background, ...viewProps }) {
  const colors = useColors();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[background],
  };
  return <View style={[styles.disc, circle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
