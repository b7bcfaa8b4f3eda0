import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { RADIUS, SHADOW, SPACE, type Space } from '../../utils/theme';
import { AppText } from './AppText';
import { Column, Divider, Row } from './Layout';

interface Props {
  title?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** For `ListRow`s: no padding, and a line between children. */
  rows?: boolean;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A white card on the grey page. */
export function Panel({ title, action, rows, gap = 'md', style, children }: Props) {
  const styles = useStyles();
  const heading = title && (
    <Row style={rows && styles.rowsHeading}>
      <AppText variant="heading" level={2} grow>
        {title}
      </AppText>
      {action}
    </Row>
  );

  if (!rows) {
    return (
      <Column gap={gap} padding="md" style={[styles.panel, style]}>
        {heading}
        {children}
      </Column>
    );
  }
  return (
    <View style={[styles.panel, styles.clipped, style]}>
      {heading}
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  panel: { borderRadius: RADIUS.lg, backgroundColor: colours.surface, boxShadow: SHADOW.panel },
  clipped: { overflow: 'hidden' },
  rowsHeading: { padding: SPACE.md, paddingBottom: SPACE.xs },
}));
