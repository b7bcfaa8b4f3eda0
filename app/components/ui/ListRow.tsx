import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string | null;
  icon?: string;
  /** In place of the icon, such as an avatar or a photo. */
  leading?: ReactNode;
  /** In a row that is pressed, this must not be a control itself. */
  trailing?: ReactNode;
  /** Shown by default on a row that is pressed. */
  chevron?: boolean;
  danger?: boolean;
}

export function ListRow({ title, subtitle, icon, leading, trailing, danger, style, chevron, ...props }: Props) {
  const content = (
    <>
      {leading ?? (icon && <Icon path={icon} colour={danger ? 'danger' : 'muted'} />)}
      <Column gap="xxs" grow>
        <AppText colour={danger ? 'danger' : 'text'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" colour="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {(chevron ?? Boolean(props.onPress)) && <Icon path={mdiChevronRight} size={20} colour="outline" />}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
