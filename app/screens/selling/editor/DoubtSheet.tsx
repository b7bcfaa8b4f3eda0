import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import type { Question } from '../../../hooks/selling/useDoubts';

/** The correction comes first, since it is the likelier answer. */
export function DoubtSheet({ question }: { question: Question }) {
  return (
    <Sheet visible title={question.title} onClose={question.close}>
      <AppText>{question.text}</AppText>
      <Column gap="sm">
        <Button label={question.correctLabel} onPress={question.correct} />
        <Button label={question.keepLabel} variant="plain" onPress={question.keep} />
      </Column>
    </Sheet>
  );
}
