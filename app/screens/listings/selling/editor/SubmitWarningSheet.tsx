import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Layout';
import { Sheet } from '../../../../components/ui/Sheet';
import type { Question } from '../../../../hooks/listings/selling/useSubmitWarnings';

/** The correction comes first, since it is the likelier answer. */
export function SubmitWarningSheet({ question }: { question: Question }) {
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
