import type { ListingCard } from '@marketplace/contract/api/listings';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { leadingAttributesText } from '@marketplace/contract/catalogue/wording';
import { placeParts } from '@marketplace/contract/cities';
import { withQuotesAttached } from '@marketplace/contract/text';
import { mdiCheckDecagram } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShownPrice, type ShownPrice } from '../../hooks/listings/useShownPrice';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SHADOW, SPACE } from '../../utils/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { PhotoTag } from './PhotoTag';

export interface CardWords {
  price: ShownPrice;
  facts: string;
  place: ReturnType<typeof placeParts>;
  /** All that the card shows, for a screen reader. */
  spoken: string;
}

export function useCardWords(card: ListingCard): CardWords {
  const { t, language } = useWords();
  const price = useShownPrice(card);
  const attributes = leadingAttributesText(card.category, card.attributes, language);
  const facts = [card.condition && CONDITIONS[card.condition][language], attributes].filter(Boolean).join(' · ');
  const place = placeParts(card.city, card.commune);
  const { discount } = price;
  const deal = discount ? [t('listings.was', { price: discount.oldText }), discount.badge, discount.timeLeft] : [];
  const spoken = [
    card.title,
    card.sold && t('listings.sold'),
    price.text,
    ...deal,
    facts,
    place.join(''),
    card.verified && t('listings.verified'),
  ];
  return { price, facts, place, spoken: spoken.filter(Boolean).join(', ') };
}

export type CardShape = 'full' | 'brief' | 'roomy';

interface Props {
  card: ListingCard;
  /** In place of the card's photo, such as one that is not uploaded yet. */
  picture?: ReactNode;
  /** `brief` is photo, price and title, for a strip. `roomy` never shortens a line, for a grid of one column. */
  shape?: CardShape;
}

/** What a listing's card shows, with nothing to press. */
export function CardFace(props: Props) {
  return <WordedFace {...props} words={useCardWords(props.card)} />;
}

export function WordedFace({ card, picture, shape = 'full', words: { price, facts, place } }: Props & { words: CardWords }) {
  const styles = useStyles();
  const { t } = useWords();
  const discount = card.sold ? undefined : price.discount;
  const lines = (count: number) => (shape === 'roomy' ? undefined : count);

  return (
    <View style={styles.card}>
      <View style={styles.photo}>
        {picture ?? <Picture photo={card.photo} size="thumb" style={[StyleSheet.absoluteFill, card.sold && styles.faded]} />}
        {(card.sold || discount) && (
          <View style={styles.tags}>
            {discount ? <PhotoTag deal text={discount.badge} /> : <PhotoTag text={t('listings.sold')} />}
            {discount?.timeLeft && <PhotoTag text={discount.timeLeft} />}
          </View>
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.prices}>
          <AppText
            variant={shape === 'brief' ? 'strong' : 'heading'}
            colour={card.sold ? 'muted' : discount ? 'deal' : 'text'}
            style={styles.amount}
          >
            {price.text}
          </AppText>
          {discount && (
            <AppText variant="caption" colour="muted" style={styles.struck}>
              {discount.oldText}
            </AppText>
          )}
          {card.currency === 'USD' && price.converted && (
            <AppText variant="caption" colour="muted" style={styles.amount}>
              {price.converted}
            </AppText>
          )}
        </View>
        <AppText variant="small" numberOfLines={lines(shape === 'brief' ? 1 : 2)}>
          {withQuotesAttached(card.title)}
        </AppText>
        {shape !== 'brief' && (
          <>
            {facts !== '' && (
              <AppText variant="caption" colour="muted" numberOfLines={lines(2)}>
                {facts}
              </AppText>
            )}
            <View style={styles.place}>
              <View style={[styles.placeName, shape === 'roomy' && styles.wrapped]}>
                <AppText variant="caption" colour="muted" numberOfLines={lines(1)} style={styles.commune}>
                  {place[0]}
                </AppText>
                {place[1] !== '' && (
                  <AppText variant="caption" colour="muted" style={styles.city}>
                    {place[1]}
                  </AppText>
                )}
              </View>
              {card.verified && <Icon path={mdiCheckDecagram} size={16} colour="primary" />}
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colours.surface, boxShadow: SHADOW.panel },
  photo: { aspectRatio: 1 },
  faded: { opacity: 0.5 },
  tags: { ...StyleSheet.absoluteFill, padding: SPACE.sm, alignItems: 'flex-start', justifyContent: 'space-between' },
  words: { flexGrow: 1, gap: SPACE.xxs, padding: SPACE.sm },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  // An amount has no place to break, and must not lose its last figures.
  amount: { maxWidth: '100%' },
  struck: { maxWidth: '100%', textDecorationLine: 'line-through' },
  placeName: { flex: 1, flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  commune: { flexShrink: 1 },
  city: { flexShrink: 0, maxWidth: '100%' },
  place: { marginTop: 'auto', paddingTop: SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
