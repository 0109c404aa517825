import { useSelector } from 'react-redux';
import Chip from '../../components/Chip';
import IconBadge from '../../components/IconBadge';
import ListRow from '../../components/ListRow';
import SnakeAvatar from '../../components/SnakeAvatar';
import { useFormatter } from '../../hooks/useFormatter';
import { selectHistory } from '../../store/selectors';
import { joinDetails } from '../../utils/joinDetails';
import { translateCount } from './importText';

function describeSameNameSnakes(t, sameNameSnakes) {
  const key = sameNameSnakes.every(snake => snake.archive)
    ? 'archivedSameNameSnakes'
    : 'sameNameSnakes';
  return t(`csv.snakes.status.${key}`, { count: sameNameSnakes.length });
}

function describeQuestion(
  t,
  { name, sameNameSnakes, hasSnakeRow, speciesText },
) {
  if (sameNameSnakes.length > 0) {
    return joinDetails(speciesText, describeSameNameSnakes(t, sameNameSnakes));
  }
  if (hasSnakeRow && speciesText) {
    return t('csv.snakes.status.noGuide', { species: speciesText });
  }
  return name ? joinDetails(speciesText, t('csv.snakes.status.unknown')) : null;
}

/** One snake that the file refers to, and what will become of its rows. */
export default function FileSnakeRow({ fileSnake, onPress }) {
  const formatter = useFormatter();
  const { t, formatSpecies } = formatter;
  const { name, entries, choice, sameNameSnakes } = fileSnake;
  const matchedSnake = useSelector(state =>
    choice?.action === 'match'
      ? selectHistory(state, choice.snakeId).snake
      : null,
  );
  const snake = matchedSnake ?? choice?.snakeFields;
  const status = choice
    ? t(`csv.snakes.status.${choice.action}`, {
        name: snake?.name,
        species: snake && formatSpecies(snake),
      })
    : describeQuestion(t, fileSnake);
  const rowCount = translateCount(formatter, 'csv.counts.rows', entries.length);

  return (
    <ListRow
      leading={
        snake ? (
          <SnakeAvatar snake={snake} size={40} />
        ) : (
          <IconBadge icon={choice ? 'remove' : 'help'} size={40} />
        )
      }
      title={choice?.snakeFields?.name ?? (name || t('csv.snakes.unnamed.row'))}
      subtitle={joinDetails(
        status,
        choice?.action === 'create' &&
          sameNameSnakes.length > 0 &&
          describeSameNameSnakes(t, sameNameSnakes),
        (entries.length > 1 || !status) && rowCount,
      )}
      trailing={
        !choice && <Chip tone="warn" label={t('csv.snakes.undecided')} />
      }
      hasChevron={Boolean(choice)}
      onPress={onPress}
    />
  );
}
