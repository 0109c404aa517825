import Disc from './Disc';
import Icon from './Icon';

/** An icon on a disc. */
export default function IconBadge({
  icon,
  size = 36,
  color = 'accent',
  background = 'surfaceRaised',
}) {
  return (
    <Disc size={size} background={background}>
      <Icon name={icon} size={size / 2} color={color} />
    </Disc>
  );
}
