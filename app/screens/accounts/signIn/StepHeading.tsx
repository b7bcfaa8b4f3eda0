import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Layout';

export function StepHeading({ headline, intro }: { headline: string; intro: string }) {
  return (
    <Column gap="sm">
      <AppText variant="display" level={1}>
        {headline}
      </AppText>
      <AppText colour="muted">{intro}</AppText>
    </Column>
  );
}
