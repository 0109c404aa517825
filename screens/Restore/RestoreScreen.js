import { usePreventRemove } from '@react-navigation/native';
import ChooseFileStep from './ChooseFileStep';
import DoneStep from './DoneStep';
import PreviewStep from './PreviewStep';
import ProgressStep from './ProgressStep';
import { useRestore } from './useRestore';

export default function RestoreScreen() {
  const { state, chooseFile, startRestore } = useRestore();
  const { step, ...stepProps } = state;

  // A record logged on another screen during the restore would be replaced.
  usePreventRemove(step === 'restoring', () => {});

  switch (step) {
    case 'reading':
    case 'restoring':
      return <ProgressStep step={step} {...stepProps} />;
    case 'preview':
      return (
        <PreviewStep
          {...stepProps}
          onRestore={startRestore}
          onChooseFile={chooseFile}
        />
      );
    case 'done':
      return <DoneStep {...stepProps} />;
    default:
      return <ChooseFileStep {...stepProps} onChooseFile={chooseFile} />;
  }
}
