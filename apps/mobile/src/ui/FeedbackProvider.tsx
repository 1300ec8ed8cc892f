import { useMemo, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { FeedbackContext, type Question, type Toast } from './feedback';
import { createLayers, LayersContext } from './layers';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ToastBar } from './ToastBar';

interface Props {
  describeError: (error: unknown) => string;
  children: ReactNode;
}

export function FeedbackProvider({ describeError, children }: Props) {
  const [layers] = useState(createLayers);
  const feedback = useMemo(() => createFeedback(layers, describeError), [layers, describeError]);
  return (
    <LayersContext value={layers}>
      <FeedbackContext value={feedback}>{children}</FeedbackContext>
    </LayersContext>
  );
}

function createFeedback(layers: ReturnType<typeof createLayers>, describeError: Props['describeError']) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const hide = () => layers.toast.show(null);

  function show(toast: Toast) {
    clearTimeout(timer);
    timer = setTimeout(hide, toast.action || toast.failure ? 8000 : 4000);
    layers.toast.show(<ToastBar toast={toast} onDone={hide} />);
  }

  return {
    toast: (message: string, action?: Toast['action']) => show({ message, action }),
    fail: (error: unknown) => show({ message: describeError(error), failure: true }),
    confirm: (question: Question) =>
      new Promise<boolean>((resolve) => {
        hide();
        layers.dialog.show(<Dialog question={question} onAnswer={resolve} />);
      }).finally(() => layers.dialog.show(null)),
    movedOn: () => layers.toast.pin(),
  };
}

function Dialog({ question, onAnswer }: { question: Question; onAnswer: (yes: boolean) => void }) {
  return (
    <Sheet
      alert
      title={question.title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={question.confirm}
            variant={question.destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={question.cancel ?? 'Cancel'} variant="soft" onPress={() => onAnswer(false)} />
        </>
      }
    >
      {question.message !== undefined && <Text color="quiet">{question.message}</Text>}
    </Sheet>
  );
}
