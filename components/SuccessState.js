import EmptyState from './EmptyState';
import IconBadge from './IconBadge';

export default function SuccessState(emptyStateProps) {
  return (
    <EmptyState
      illustration={
        <IconBadge
          icon="checkmark-circle"
          size={88}
          color="okText"
          background="okBackground"
        />
      }
      {...emptyStateProps}
    />
  );
}
