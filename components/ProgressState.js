import { ActivityIndicator } from 'react-native';
import { useColors } from '../hooks/useColors';
import EmptyState from './EmptyState';
import ProgressBar from './ProgressBar';

/** Shows a spinner until the work reports a `progress` above 0. */
export default function ProgressState({ icon, title, message, progress }) {
  const colors = useColors();
  return (
    <EmptyState icon={icon} title={title} message={message}>
      {progress > 0 ? (
        <ProgressBar label={title} progress={progress} />
      ) : (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={title}
          color={colors.accent}
        />
      )}
    </EmptyState>
  );
}
