import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import { TextScale } from '../../context/LookContext';
import { logError } from '../../services/log';

/** Keeps a fault in drawing one `part` of Record from taking Pause, Stop and Save with it. `style` places the retry. */
export default function FaultBoundary({ part, style, children }) {
  const retry = ({ resetErrorBoundary }) => (
    <View role="alert" style={style}>
      <TextScale max={1.15}>
        <PillButton icon="refresh" label={`The ${part} failed. Try again`} onPress={resetErrorBoundary} />
      </TextScale>
    </View>
  );
  return (
    <ErrorBoundary fallbackRender={retry} onError={(error) => logError(`drawing the ${part}`, error)}>
      {children}
    </ErrorBoundary>
  );
}
