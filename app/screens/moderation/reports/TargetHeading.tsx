import type { DecisionTarget } from '@marketplace/contract/api/reports';
import { mdiPhoneOutline, mdiStarOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Column, Row } from '../../../components/ui/Layout';
import { RemoteImage } from '../../../components/ui/RemoteImage';
import { themedStyles } from '../../../hooks/useTheme';
import { serverUrl } from '../../../utils/serverUrl';
import { RADIUS } from '../../../utils/theme';

const SIZE = 56;
const ICONS: Partial<Record<DecisionTarget['targetType'], string>> = { phone: mdiPhoneOutline, review: mdiStarOutline };

interface Props {
  target: Pick<DecisionTarget, 'targetType' | 'title' | 'pictureUrl'>;
  caption: string;
  /** Pills, under the caption. */
  children?: ReactNode;
}

/** What a report, a case or a decision is about. */
export function TargetHeading({ target: { targetType, title, pictureUrl }, caption, children }: Props) {
  const styles = useStyles();
  const icon = ICONS[targetType];
  return (
    <Row gap="md" align="flex-start">
      {targetType === 'listing' && pictureUrl ? (
        <RemoteImage uri={serverUrl(pictureUrl)} style={styles.cover} />
      ) : icon ? (
        <IconDisc icon={icon} size={SIZE} />
      ) : (
        <Avatar name={title} url={pictureUrl} size={SIZE} />
      )}
      <Column gap="xs" grow>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" colour="muted">
          {caption}
        </AppText>
        {children ? (
          <Row gap="xs" wrap>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  cover: { width: SIZE, height: SIZE, borderRadius: RADIUS.md, backgroundColor: colours.sunken },
}));
