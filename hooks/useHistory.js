import { useSelector } from 'react-redux';
import { selectHistory } from '../store/selectors';

export const useHistory = snakeId =>
  useSelector(state => selectHistory(state, snakeId));
