import { StyleSheet } from 'react-native';
import ListRow from './ListRow';
import SnakeAvatar from './SnakeAvatar';

/** Names the snake that a form is about. */
export default function SnakeHeading({ snake, subtitle }) {
  return (
    <ListRow
      leading={<SnakeAvatar snake={snake} />}
      title={snake.name}
      titleVariant="cardTitle"
      subtitle={subtitle}
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
