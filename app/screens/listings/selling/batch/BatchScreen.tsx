import { LIMITS } from '@marketplace/contract/limits';
import { mdiImageMultipleOutline, mdiImagePlusOutline } from '@mdi/js';
import { useDeferredValue, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Column } from '../../../../components/ui/Layout';
import { ScreenFrame } from '../../../../components/ui/ScreenFrame';
import { SkeletonRows } from '../../../../components/ui/Skeleton';
import { STALL_BATCH } from '../../../../domain/listings/batchTypes';
import { useUser } from '../../../../hooks/accounts/useUser';
import { useBatchScreen } from '../../../../hooks/listings/selling/batch/useBatchScreen';
import { useFieldAnchors } from '../../../../hooks/listings/selling/useFieldAnchors';
import { useScreenParams } from '../../../../hooks/useGo';
import { useWords } from '../../../../hooks/useWords';
import { SellScreen } from '../SellScreen';
import { BatchFooter } from './BatchFooter';
import { BatchRow } from './BatchRow';
import { DoubtSheet } from './DoubtSheet';
import { SharedTermsPanel } from './SharedTermsPanel';

const ROWS_IN_SIGHT = 5;

/** Many drafts on one screen, submitted together. */
export function BatchScreen() {
  const [{ id = STALL_BATCH }] = useScreenParams('Batch');
  const user = useUser();
  return user?.shopId ? <Batch key={`${user.id} ${id}`} id={id} /> : <SellScreen />;
}

function Batch({ id }: { id: string }) {
  const { t } = useWords();
  const { scroller, content, anchor, reveal } = useFieldAnchors();
  const batch = useBatchScreen(id, reveal);
  const [titles] = useState(() => new Map<number, TextInput | null>());
  const { rows, open, counts, isLoaded } = batch;
  // A hundred rows take a slow phone seconds to draw, so the screen opens with the first few.
  const drawn = rows.slice(0, useDeferredValue(Infinity, ROWS_IN_SIGHT));
  const isEmpty = rows.length + counts.preparing === 0;

  return (
    <ScreenFrame
      title={t(batch.isStall || isEmpty ? 'selling.batch.title' : 'selling.colours.title')}
      scrollRef={scroller}
      footer={!isEmpty && <BatchFooter batch={batch} />}
    >
      <View ref={content}>
        <Column gap="sm">
          {batch.notices.map(text => (
            <Callout key={text} tone="danger" text={text} />
          ))}
          {isLoaded && isEmpty && (
            <EmptyState
              icon={mdiImageMultipleOutline}
              title={t('selling.batch.headline')}
              hint={t('selling.batch.invite', { max: LIMITS.draftsPerBatch })}
              action={{ label: t('selling.photos.add'), onPress: batch.addPhotos }}
            />
          )}
          {batch.isStall && open.length > 0 && (
            <>
              <SharedTermsPanel rows={open} anchor={anchor} />
              <AppText variant="small" colour="muted">
                {t('selling.batch.hint')}
              </AppText>
            </>
          )}
          {drawn.map((row, index) => (
            <BatchRow key={row.id} {...row} number={index + 1} blank={batch.blank} titles={titles} anchor={anchor} />
          ))}
          {(!isLoaded || counts.preparing > 0) && <SkeletonRows count={1} />}
          {!isEmpty && (
            <Button
              label={t('selling.photos.add')}
              icon={mdiImagePlusOutline}
              variant="secondary"
              disabled={batch.isFull}
              onPress={batch.addPhotos}
            />
          )}
        </Column>
      </View>
      {batch.question && <DoubtSheet {...batch.question} />}
    </ScreenFrame>
  );
}
