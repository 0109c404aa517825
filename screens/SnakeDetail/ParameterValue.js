import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

const ARROWS = { low: 'arrow-down', high: 'arrow-up' };

/** A measured value: red, with an arrow, when `comparison` is low or high. */
export default function ParameterValue({ text, comparison, variant }) {
  const arrow = ARROWS[comparison];
  return (
    <View style={styles.value}>
      {arrow && <Icon name={arrow} size={15} color="criticalText" />}
      <AppText variant={variant} color={arrow ? 'criticalText' : 'text'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
