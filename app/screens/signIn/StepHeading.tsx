import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';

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
