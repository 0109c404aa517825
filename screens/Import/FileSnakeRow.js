import { useSelector } from 'react-redux';
import Chip from '../../components/Chip';
import IconBadge from '../../components/IconBadge';
import ListRow from '../../components/ListRow';
import SnakeAvatar from '../../components/SnakeAvatar';
import { useFormatter } from '../../hooks/useFormatter';
import { selectHistory } from '../../store/selectors';
import { joinDetails } from '../../utils/joinDetails';
import { translateCount } from './importText';

function describeNamesakes(t, namesakes) {
  const key = namesakes.every(snake => snake.archive)
    ? 'archivedNamesakes'
    : 'namesakes';
  return t(`csv.snakes.status.${key}`, { count: namesakes.length });
}

function describeQuestion(t, { name, namesakes, hasSnakeRow, speciesText }) {
  if (namesakes.length > 0) {
    return joinDetails(speciesText, describeNamesakes(t, namesakes));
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
  const { name, entries, choice, namesakes } = fileSnake;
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
          namesakes.length > 0 &&
          describeNamesakes(t, namesakes),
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
