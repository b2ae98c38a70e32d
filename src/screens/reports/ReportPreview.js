import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import Card from '../../components/layout/Card';
import { pageBody } from '../../components/layout/Page';
import Scroller from '../../components/layout/Scroller';
import AppText from '../../components/text/AppText';
import FigureGrid from '../../components/text/FigureGrid';
import { subtitleText } from '../../logic/reports/report';
import RecordCard from './RecordCard';

function SectionOpening({ title, summary, totals }) {
  return (
    <View style={{ gap: 10, paddingTop: 12 }}>
      <AppText role="heading" aria-level={2} variant="action" tone="accentInk">
        {title}
      </AppText>
      {summary ? <AppText tone="inkSoft">{summary}</AppText> : null}
      {totals.length > 0 && (
        <Card>
          <FigureGrid figures={totals} minCellWidth={110} />
        </Card>
      )}
    </View>
  );
}

function TableTitle({ text }) {
  return (
    <AppText role="heading" aria-level={3} variant="eyebrow" tone="inkSoft" style={{ paddingTop: 8 }}>
      {text}
    </AppText>
  );
}

function Aside({ text }) {
  return (
    <AppText variant="note" tone="inkSoft">
      {text}
    </AppText>
  );
}

const textParts = (Part, text) => (text ? [{ Part, props: { text } }] : []);

const tableParts = ({ title, columns, records, emptyText, note }) => [
  ...textParts(TableTitle, title),
  ...records.map((record) => ({ Part: RecordCard, props: { columns, record } })),
  ...textParts(Aside, records.length > 0 ? note : emptyText),
];

// One flat list, so that a report of years draws only the rows on the screen.
const partsOf = ({ sections }) =>
  sections.flatMap((section) => [
    { Part: SectionOpening, props: section },
    ...section.tables.flatMap(tableParts),
  ]);

const renderPart = ({ item: { Part, props } }) => <Part {...props} />;
const renderScroller = (props) => <Scroller {...props} />;

/** The same words and figures as the PDF. Its children go under the report's title. */
export default function ReportPreview({ report, children }) {
  const parts = useMemo(() => partsOf(report), [report]);
  const opening = (
    <Card>
      <View style={{ gap: 4 }}>
        <AppText variant="title">{report.title}</AppText>
        <AppText tone="inkSoft">{subtitleText(report)}</AppText>
      </View>
      {children}
    </Card>
  );
  return (
    <FlatList
      data={parts}
      renderItem={renderPart}
      renderScrollComponent={renderScroller}
      ListHeaderComponent={opening}
      ListFooterComponent={<Aside text={report.caution} />}
      contentContainerStyle={[pageBody, { gap: 10 }]}
    />
  );
}
