import moment from 'moment';
import { useRef } from 'react';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const formatInput = (instant, mode) =>
  moment(instant).format(INPUT_FORMATS[mode]);

/** Replaces the date or the time of `value`, and keeps the other. */
function applyInput(value, mode, inputText) {
  const { date, time } = {
    date: formatInput(value, 'date'),
    time: formatInput(value, 'time'),
    [mode]: inputText,
  };
  return moment(`${date}T${time}`).toDate();
}

export default function DatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  Sheet,
}) {
  const inputRef = useRef(null);

  // As on Android, the limits apply to dates and not to times.
  const formatLimit = limit =>
    limit && mode === 'date' ? formatInput(limit, mode) : undefined;

  const confirmInput = () => {
    if (inputRef.current.reportValidity()) {
      onSelect(applyInput(value, mode, inputRef.current.value));
    }
  };

  return (
    <Sheet onConfirm={confirmInput}>
      <input
        ref={inputRef}
        className="date-input"
        type={mode}
        aria-label={title}
        defaultValue={formatInput(value, mode)}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        required
      />
    </Sheet>
  );
}
