import { mdiImageOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { CardFace } from '../../../../components/listing/CardFace';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import { Column } from '../../../../components/ui/Layout';
import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import { usePreviewCard } from '../../../../hooks/listings/selling/usePreviewCard';
import { themedStyles } from '../../../../hooks/useTheme';
import { useWords } from '../../../../hooks/useWords';
import { RADIUS } from '../../../../utils/theme';
import { DraftPicture } from '../photos/DraftPicture';

export const PREVIEW_WIDTH = 200;

export function CardPreview({ editor }: { editor: DraftFormState }) {
  const styles = useStyles();
  const { t } = useWords();
  const card = usePreviewCard(editor);
  const [cover] = editor.form.photos;

  return (
    <Column gap="sm" align="center" role="group" aria-label={t('selling.section.preview')}>
      <AppText variant="heading" level={2}>
        {t('selling.section.preview')}
      </AppText>
      <View style={styles.card}>
        {card && cover ? (
          <CardFace card={card} shape="roomy" picture={<DraftPicture photo={cover} size="thumb" style={StyleSheet.absoluteFill} />} />
        ) : (
          <View style={styles.blank}>
            <Icon path={mdiImageOutline} size={40} colour="outline" />
          </View>
        )}
      </View>
      <AppText variant="small" colour="muted" centred>
        {t(card ? 'selling.previewHint' : 'selling.previewEmpty')}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  card: { width: PREVIEW_WIDTH },
  blank: {
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
}));
