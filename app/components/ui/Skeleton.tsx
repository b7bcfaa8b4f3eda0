import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS } from '../../utils/theme';
import { Column, Row } from './Layout';
import { Panel } from './Panel';

/** A grey block where content will be. It is still, to spare slow phones. */
export function Skeleton({ width, height, style }: { width?: DimensionValue; height?: number; style?: StyleProp<ViewStyle> }) {
  const size = { width, height };
  return <View style={[useStyles().block, size, style]} />;
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useWords();
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index}>
          <Row gap="md">
            <Skeleton width={48} height={48} />
            <Column gap="sm" grow>
              <Skeleton width="70%" height={14} />
              <Skeleton width="40%" height={14} />
            </Column>
          </Row>
        </Panel>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colours => ({ block: { borderRadius: RADIUS.md, backgroundColor: colours.sunken } }));
