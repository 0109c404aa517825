import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import RecoveryScreen from '../screens/RecoveryScreen';
import { selectLoadStatus } from '../store/selectors';

/**
 * Shows the recovery screen after a render error. A malformed record can cause
 * one before the launch has checked it, so a new load status clears the error.
 */
export default function RecoveryBoundary({ children }) {
  const loadStatus = useSelector(selectLoadStatus);
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} resetKeys={[loadStatus]}>
      {children}
    </ErrorBoundary>
  );
}
