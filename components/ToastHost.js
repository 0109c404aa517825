import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';
import { applyUndo } from '../store/logThunks';
import { selectPendingUndo } from '../store/selectors';
import { ADD_BUTTON_SIZE, SPACING } from '../theme/metrics';
import { showErrorToast } from './toast';
import ToastCard from './ToastCard';

const VISIBILITY_MS = 5000;
// Clears a screen's footer button and the tab bar.
const BOTTOM_CLEARANCE = 76;

function UndoToast({ message, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pendingUndo = useSelector(selectPendingUndo);

  async function undoChange() {
    Toast.hide();
    try {
      await dispatch(applyUndo());
    } catch (error) {
      if (error.messageKey) {
        showErrorToast(t(error.messageKey));
      } else {
        showErrorToast(t('common.undoFailed'), {
          actionLabel: t('common.tryAgain'),
          onAction: undoChange,
        });
      }
    }
  }

  return (
    pendingUndo && (
      <ToastCard
        message={message}
        actionLabel={t('common.undo')}
        onAction={undoChange}
        style={style}
      />
    )
  );
}

// The library keeps a hidden toast mounted, so each renderer checks isVisible.
const createRenderers = style => ({
  info: ({ isVisible, text1 }) =>
    isVisible && <ToastCard message={text1} style={style} />,
  error: ({ isVisible, text1, props }) =>
    isVisible && <ToastCard isError message={text1} {...props} />,
  undo: ({ isVisible, text1 }) =>
    isVisible && <UndoToast message={text1} style={style} />,
});

/** Renders the toasts of toast.js. `clearsAddButton` lifts them above it. */
export default function ToastHost({ clearsAddButton }) {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="info"
      config={createRenderers(clearsAddButton && styles.lifted)}
      visibilityTime={VISIBILITY_MS}
      swipeable={false}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  lifted: { marginBottom: ADD_BUTTON_SIZE + SPACING.sm },
});
