import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useClockRefresh } from '../hooks/useClockRefresh';
import LoadingScreen from '../screens/LoadingScreen';
import NewerVersionScreen from '../screens/NewerVersionScreen';
import { loadCollection } from '../store/collectionThunks';
import { selectLoadStatus } from '../store/selectors';
import RootStack from './RootStack';

/** Loads the collection, then shows the screens that its state allows. */
export default function AppRoot() {
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectLoadStatus);
  useClockRefresh();

  useEffect(() => {
    dispatch(loadCollection());
  }, [dispatch]);

  if (loadStatus === 'loading') {
    return <LoadingScreen />;
  }
  return loadStatus === 'newerVersion' ? <NewerVersionScreen /> : <RootStack />;
}
