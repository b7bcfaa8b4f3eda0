import { mdiTuneVariant } from '@mdi/js';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import type { Results } from '../../hooks/search/useResults';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { FilterForm } from './FilterForm';

const isPlace = ({ name }: { name: string }) => name === 'city' || name === 'commune';

/** A phone's filters: all of them in one sheet, and the most used each one tap away. */
export function FilterBar({ results, except }: { results: Results; except: readonly string[] }) {
  const styles = useStyles();
  const { t } = useWords();
  const [open, setOpen] = useState<{ name?: string; label: string }>();
  const { groups, active, total } = results;
  const offered = groups.filter(group => (group.leading || isPlace(group)) && !except.includes(group.name));
  const quick = [
    ...offered.filter(group => !isPlace(group)),
    { name: 'price', label: t('search.filters.price') },
    ...offered.filter(isPlace),
  ];
  // Drawing every filter means about a hundred chips, so the sheet opens first and they follow. Its height is fixed, so nothing jumps.
  const isDrawn = useDeferredValue(open) === open || Boolean(open?.name);
  const close = () => setOpen(undefined);
  const title = t('search.filters.title');

  return (
    <View style={styles.bar}>
      <ChipRow scrolls inset>
        <Chip icon={mdiTuneVariant} label={title} count={active.length || undefined} onPress={() => setOpen({ label: title })} />
        {quick.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            opens
            selected={active.some(filter => filter.name === name)}
            onPress={() => setOpen({ name, label })}
          />
        ))}
      </ChipRow>
      {open && (
        <Sheet
          visible
          tall={!open.name}
          title={open.label}
          onClose={close}
          footer={
            <Row wrap justify="center">
              {!open.name && active.length > 0 && (
                <Button compact variant="plain" label={t('search.filters.clear')} onPress={results.clear} />
              )}
              <Button
                label={total === undefined ? t('search.filters.showAll') : t('search.filters.show', { count: total })}
                onPress={close}
                style={styles.show}
              />
            </Row>
          }
        >
          {isDrawn && <FilterForm results={results} only={open.name} />}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  // Covers the title bar's line, so that the two read as one.
  bar: { marginTop: -1, borderBottomWidth: 1, borderBottomColor: colours.border, backgroundColor: colours.surface },
  show: { flexGrow: 1 },
}));
