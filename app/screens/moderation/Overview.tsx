import { DAY_FIGURES, type Overview as Figures } from '@marketplace/contract/api/staff';
import { instantText, numberText } from '@marketplace/contract/formats';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { useOverviewQuery } from '../../queries/staff';
import { SPACE } from '../../utils/theme';

export function Overview() {
  const styles = useStyles();
  const { t, language } = useWords();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <QueryView query={useOverviewQuery()}>
        {({ days, emptySearches, missingSettings }) => (
          <>
            {missingSettings.length > 0 && (
              <Callout tone="warning" title={t('staff.missing')} text={t('staff.missingHint', { names: missingSettings.join(', ') })} />
            )}
            <Panel title={t('staff.byDay')}>
              <DayTable days={days} />
            </Panel>
            <Panel title={t('staff.emptySearches')}>
              {emptySearches.length === 0 && <AppText colour="muted">{t('staff.noEmptySearch')}</AppText>}
              {emptySearches.map(({ words, count }) => (
                <Row key={words}>
                  <AppText grow>{words}</AppText>
                  <AppText variant="strong">{numberText(count, language)}</AppText>
                </Row>
              ))}
            </Panel>
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

function DayTable({ days }: Pick<Figures, 'days'>) {
  const styles = useStyles();
  const { t, language } = useWords();
  const figures = (countOf: (name: (typeof DAY_FIGURES)[number]) => number) => DAY_FIGURES.map(name => numberText(countOf(name), language));
  const wait = (minutes: number) =>
    minutes < 120 ? t('staff.minutes', { minutes }) : t('staff.hours', { hours: Math.round(minutes / 60) });
  const rows = [
    (['day', ...DAY_FIGURES, 'wait'] as const).map(name => t(`staff.column.${name}`)),
    [t('staff.total'), ...figures(name => days.reduce((sum, { counts }) => sum + counts[name], 0)), ''],
    ...days.map(({ day, counts, waitMinutes }) => [
      instantText(`${day}T12:00:00`, 'date', language),
      ...figures(name => counts[name]),
      waitMinutes === null ? '–' : wait(waitMinutes),
    ]),
  ];
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
      <View role="table" style={styles.fill}>
        {rows.map((cells, row) => (
          <View key={cells[0]} role="row" style={styles.row}>
            {cells.map((text, column) => (
              <AppText
                key={column}
                role={row === 0 ? 'columnheader' : 'cell'}
                variant={row < 2 ? 'label' : 'small'}
                style={column === 0 ? styles.day : styles.figure}
              >
                {text}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colours => ({
  page: { gap: SPACE.md, padding: SPACE.md },
  fill: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    gap: SPACE.sm,
    alignItems: 'flex-end',
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  day: { width: 104 },
  figure: { width: 92, flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
